// Not `crypto.randomUUID`, which is missing on plain http, where a hotel may well serve the app.
export { v4 as newId } from 'uuid';
