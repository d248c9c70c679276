import { networkInterfaces } from 'node:os';
import qrCode from 'qrcode-terminal';
import { PORTS } from '../addresses';
import { getTestEmail, TEST_PASSWORD, TEST_USER_NAMES } from '../test-users';

function printPhoneInstructions(): void {
  const lanAddress = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (!lanAddress) {
    console.log('No local network address was found, so a phone cannot connect.\n');
    return;
  }
  const serverUrl = encodeURIComponent(`http://${lanAddress}:${PORTS.expo}`);
  console.log('Scan with a phone that has the development build:');
  qrCode.generate(`sparegryde://expo-development-client/?url=${serverUrl}`, { small: true });
  console.log(`Expo Go (no exact alarms): exp://${lanAddress}:${PORTS.expo}\n`);
}

export function printInstructions(dataDirectory: string, isLan: boolean): void {
  console.log(`\nSparegryde is running. Browser preview: http://localhost:${PORTS.expo}\n`);
  if (isLan) printPhoneInstructions();
  console.log(`Test logins, all with the password ${TEST_PASSWORD}:`);
  for (const name of TEST_USER_NAMES) console.log(`  ${name.padEnd(10)}${getTestEmail(name)}`);
  console.log('\nBack office: npm run operator -- --settings dev/operator.env status');
  console.log(`Data and logs: ${dataDirectory}\nCtrl-C stops everything and keeps the data.`);
}
