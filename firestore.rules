rules_version = '2';

// The app reaches Firestore only through the functions, which use the Admin SDK and check ownership,
// tier and role themselves. No client may read or write any document.
service cloud.firestore {
  match /databases/{database}/documents {
    match /{document=**} {
      allow read, write: if false;
    }
  }
}
