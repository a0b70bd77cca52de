// Rewrites the generated files: openapi.json, the app's API types and the server's translations.
// With --check, fails if that changed any of them.
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import openapiTypescript, { astToString } from 'openapi-typescript';
import { runServerTool } from './lib/server.mjs';

const TRANSLATION_DIRECTORY = 'src/plomada/translations';
const TEMPLATE_PATH = '../out/messages.pot';
const OPENAPI_PATH = 'server/openapi.json';
const TYPES_PATH = 'src/shared/infrastructure/api/schema.generated.ts';
const GENERATED_PATHS = [
  OPENAPI_PATH,
  TYPES_PATH,
  `server/${TRANSLATION_DIRECTORY}/es/LC_MESSAGES/messages.po`,
  `server/${TRANSLATION_DIRECTORY}/es/LC_MESSAGES/messages.mo`,
];

const readGeneratedFile = path =>
  existsSync(path) ? readFileSync(path, 'base64') : null;

async function generateApiFiles() {
  const document = runServerTool('flask --app dev.app openapi');
  const types = await openapiTypescript(document, {
    defaultNonNullable: false,
  });
  writeFileSync(OPENAPI_PATH, document);
  writeFileSync(
    TYPES_PATH,
    `// Generated from server/openapi.json by \`npm run generate\`.\n${astToString(types)}`,
  );
}

function generateTranslations() {
  runServerTool(
    `pybabel -q extract -F babel.cfg -k lazy_gettext --no-location --sort-output -o ${TEMPLATE_PATH} src`,
  );
  runServerTool(
    `pybabel -q update -i ${TEMPLATE_PATH} -d ${TRANSLATION_DIRECTORY} --no-fuzzy-matching --ignore-obsolete --ignore-pot-creation-date --no-wrap`,
  );
  runServerTool(`pybabel -q compile -d ${TRANSLATION_DIRECTORY}`);
}

const previousContents = GENERATED_PATHS.map(readGeneratedFile);
await generateApiFiles();
generateTranslations();

const stalePaths = GENERATED_PATHS.filter(
  (path, index) => readGeneratedFile(path) !== previousContents[index],
);
if (process.argv.includes('--check') && stalePaths.length > 0) {
  console.error(`Stale, now regenerated: ${stalePaths.join(', ')}`);
  process.exit(1);
}
