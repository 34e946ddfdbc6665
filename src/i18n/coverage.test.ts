import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { en } from './en';
import { errors } from './en/common';

/** A key with substitutions, such as `terms.role.${role}`. */
const KEY_TEMPLATE_PATTERN = /`((?:[\w.]|\$\{[^}`]*\})+)`/g;
const WHOLE_GROUP_PATTERN = /'([\w.]+)',\s*\{\s*returnObjects/g;
const APP_ERROR_PATTERN = /AppError\(([^,]*),/g;
const SERVER_ERROR_PATTERNS = [
  /(?:ApiError|__init__)\(\s*\d+,\s*"(\w+)"/g,
  /(?:FileError|count_request|is_repeat)\([^()]*?"([a-z_]+)"/g,
  /\b4\d\d: "(\w+)"/g,
];

function readSources(directory: string, filePattern: RegExp) {
  const root = path.join(__dirname, '../..', directory);
  return readdirSync(root, { recursive: true, encoding: 'utf8' })
    .filter((file) => filePattern.test(file) && !/^\.|^i18n|\btests?\b/.test(file))
    .map((file) => readFileSync(path.join(root, file), 'utf8'))
    .join('\n');
}

function listCaptures(text: string, pattern: RegExp) {
  return [...new Set([...text.matchAll(pattern)].map((match) => match[1]!))];
}

/** The plural forms of a string share one key. */
function listKeys(group: object): string[] {
  const keys = Object.entries(group).flatMap(([name, value]) =>
    typeof value === 'string'
      ? name.replace(/_(zero|one|other)$/, '')
      : listKeys(value).map((key) => `${name}.${key}`),
  );
  return [...new Set(keys)];
}

/** A leading substitution is a key prefix. Any other is one word. */
function buildKeyPattern(template: string) {
  const source = template
    .replace(/\$\{[^}]*\}/g, '*')
    .replaceAll('.', '\\.')
    .replace(/^\*/, '(\\w+\\.[\\w.]+)')
    .replaceAll('*', '(\\w+)');
  return new RegExp(`^${source}$`);
}

const appSource = readSources('src', /\.tsx?$/);
const appWords = new Set(appSource.match(/\w+/g));
const appLiterals = new Set(listCaptures(appSource, /['"]([\w.]+)['"]/g));
const keyPatterns = listCaptures(appSource, KEY_TEMPLATE_PATTERN)
  .filter((template) => /^\w|^\$\{\w+\}\./.test(template))
  .map(buildKeyPattern);
const wholeGroups = listCaptures(appSource, WHOLE_GROUP_PATTERN);
const serverSource = readSources('server', /\.py$/);
const serverErrorCodes = SERVER_ERROR_PATTERNS.flatMap((pattern) =>
  listCaptures(serverSource, pattern),
);
const appErrorCodes = listCaptures(listCaptures(appSource, APP_ERROR_PATTERN).join(), /'(\w+)'/g);
const translatedErrorCodes = listKeys(en.errors);

/** A template counts only when the source also holds each value that it would substitute. */
function isReferenced(key: string) {
  const isInSource = (value: string) => appWords.has(value) || appLiterals.has(value);
  return (
    appLiterals.has(key) ||
    wholeGroups.some((group) => key.startsWith(`${group}.`)) ||
    keyPatterns.some((pattern) => pattern.exec(key)?.slice(1).every(isInSource))
  );
}

test('the app refers to every string', () => {
  const keys = listKeys(en).filter((key) => !/^(\w+\.)?(actions|errors)\./.test(key));

  expect(keys.filter((key) => !isReferenced(key))).toEqual([]);
});

test('the outbox actions and their titles are the same set', () => {
  const actions = listCaptures(readSources('src/generated', /\.ts$/), /\baction: ['"](\w+)/g);

  expect(Object.keys(en.actions).sort()).toEqual(actions.sort());
});

test.each([
  ['app', 'pin_locked', appErrorCodes],
  ['server', 'broken_chain', serverErrorCodes],
])('each error code of the %s, such as %s, has a text', (_origin, exampleCode, codes) => {
  expect(codes).toContain(exampleCode);
  expect(codes.filter((code) => !translatedErrorCodes.includes(code))).toEqual([]);
});

test('the app or the server raises every error code that has a text', () => {
  const codes = translatedErrorCodes.filter((code) => !serverErrorCodes.includes(code));

  expect(codes.filter((code) => !isReferenced(code))).toEqual([]);
});

test('no two features define a text for one action or error code', () => {
  const keys = listKeys({ ...en, actions: {}, errors: {}, common: { errors } })
    .map((key) => /^\w+\.((?:actions|errors)\.\w+)$/.exec(key)?.[1])
    .filter(Boolean);

  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});
