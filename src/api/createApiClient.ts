import type {Client} from 'openapi-fetch';

export type ApiClient = Client<object>;
