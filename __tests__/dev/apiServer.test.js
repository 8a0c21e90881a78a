import addFormats from 'ajv-formats';
import Ajv from 'ajv/dist/2020';
import {
  FAKE_SIGN_IN_CODE,
  createFakeApiServer,
} from '../../dev/fakes/apiServer';
import openApi from '../../server/openapi.json';
import {buildCatalog} from '../support/builders';

const CREDENTIALS = {email: 'emma@example.com', code: FAKE_SIGN_IN_CODE};
const ajv = addFormats(new Ajv({strict: false}));

function findDocumentedResponse(method, path, status) {
  const template = Object.keys(openApi.paths).find(candidate =>
    new RegExp(`^${candidate.replace(/{\w+}/g, '[^/]+')}$`).test(
      `/api/v1${path}`,
    ),
  );
  return openApi.paths[template][method.toLowerCase()].responses[status];
}

test.each([
  ['POST', '/sign-in-codes', 204, {body: {email: CREDENTIALS.email}}],
  ['POST', '/sessions', 201, {body: CREDENTIALS}],
  ['POST', '/sessions', 422, {body: {...CREDENTIALS, code: '000000'}}],
  ['DELETE', '/sessions/current', 204, {}],
  ['GET', '/regions/phuket/catalog', 200, {}],
  ['GET', '/profile', 200, {}],
  ['GET', '/profile', 401, {token: 'unknown'}],
  [
    'PUT',
    '/profile',
    200,
    {body: {displayName: 'Emma', homeCountry: 'SE', language: 'th'}},
  ],
  ['GET', '/favourites', 200, {}],
  ['PUT', '/favourites/place/kata-beach', 204, {}],
  ['DELETE', '/favourites/place/kata-beach', 204, {}],
])(
  '%s %s answers %d as openapi.json describes',
  (method, path, expectedStatus, overrides) => {
    const server = createFakeApiServer({catalog: buildCatalog()});
    const {token} = server.handleRequest({
      path: '/sessions',
      body: CREDENTIALS,
      language: 'en',
    }).data;
    server.handleRequest({
      method: 'PUT',
      path: '/favourites/place/kata-beach',
      token,
    });

    const {status, data} = server.handleRequest({
      method,
      path,
      token,
      language: 'en',
      ...overrides,
    });

    const schema = findDocumentedResponse(method, path, status).content?.[
      'application/json'
    ].schema;
    ajv.validate(
      {...(schema ?? {const: null}), components: openApi.components},
      data ?? null,
    );
    expect({status, errors: ajv.errors}).toEqual({
      status: expectedStatus,
      errors: null,
    });
  },
);
