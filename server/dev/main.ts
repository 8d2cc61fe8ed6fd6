import {createDevApp} from './createDevApp';
import {createDevDependencies} from './createDevDependencies';
import {SIGN_IN_CODE} from './testLogins';

const port = Number(process.env.API_PORT ?? 3000);

createDevApp(createDevDependencies())
  .listen(port, '127.0.0.1')
  .on('listening', () =>
    console.log(`API: http://localhost:${port}\nSign-in code: ${SIGN_IN_CODE}`),
  );
