import { expect, test } from 'vitest';
import { isStudentEmail } from './student-domains';

test.each(['a@ku.dk', 'a@alumni.ku.dk', 'a@Student.AAU.dk'])(
  'isStudentEmail accepts %s',
  (email) => {
    expect(isStudentEmail(email)).toBe(true);
  },
);

test.each(['a@haiku.dk', 'a@ku.dk.example.com', 'ku.dk@example.com'])(
  'isStudentEmail rejects %s',
  (email) => {
    expect(isStudentEmail(email)).toBe(false);
  },
);
