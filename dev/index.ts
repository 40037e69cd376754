import { createHttpAuthApi } from '../src/services/api/httpAuthApi';
import { createHttpStorageApi } from '../src/services/api/httpStorageApi';
import { browserServices } from './browserServices';
import { API_PATH } from './server/apiPath';
import { startBrowserApp } from './shell/startBrowserApp';

const apiUrl = window.location.origin + API_PATH;

startBrowserApp({
  ...browserServices,
  auth: createHttpAuthApi(apiUrl),
  storage: createHttpStorageApi(apiUrl, browserServices.files),
});
