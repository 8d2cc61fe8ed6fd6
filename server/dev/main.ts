import {once} from 'node:events';
import {createDevApp} from './createDevApp';
import {createDevDependencies} from './createDevDependencies';
import {seedDemoBusiness} from './demo/seedDemoBusiness';
import {SIGN_IN_CODE, TEST_PHONES} from './testLogins';

const port = Number(process.env.API_PORT ?? 3000);
// An iPhone connects over Wi-Fi, which requires HOST=0.0.0.0.
const host = process.env.HOST ?? '127.0.0.1';
const dependencies = createDevDependencies();

await seedDemoBusiness(dependencies);
await once(createDevApp(dependencies).listen(port, host), 'listening');

console.log(`API: http://localhost:${port}`);
for (const [role, phone] of Object.entries(TEST_PHONES)) {
  console.log(`Test login (${role}): ${phone}`);
}
console.log(`Sign-in code: ${SIGN_IN_CODE}`);
