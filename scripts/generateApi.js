/**
 * Generates the OpenAPI file from the server's code, and from it the app's types and form limits.
 * With `--check` it writes nothing, and fails when a generated file is stale.
 */
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const {
  PYTHON_PATH,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
  exitWithMessage,
  requireServerPackages,
} = require('./prerequisites');

/** Returns `{SchemaName: {fieldName: {minLength, maxLength}}}` for every bounded text field. */
function collectFieldLimits(specification) {
  const fieldLimits = {};
  for (const [schemaName, schema] of Object.entries(specification.components.schemas)) {
    for (const [fieldName, field] of Object.entries(schema.properties ?? {})) {
      const { minLength, maxLength } = field.items ?? field;
      if (maxLength !== undefined) {
        fieldLimits[schemaName] ??= {};
        fieldLimits[schemaName][fieldName] = { minLength, maxLength };
      }
    }
  }
  return fieldLimits;
}

async function generateFileContents() {
  const {
    default: generateTypes,
    astToString,
    COMMENT_HEADER,
  } = await import('openapi-typescript');
  const openApiJson = execFileSync(PYTHON_PATH, ['-m', 'dev.openapi'], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
  });
  const fieldLimits = collectFieldLimits(JSON.parse(openApiJson));
  return {
    'server/openapi.json': openApiJson,
    'api/schema.d.ts': COMMENT_HEADER + astToString(await generateTypes(openApiJson)),
    'api/fieldLimits.json': `${JSON.stringify(fieldLimits, null, 2)}\n`,
  };
}

async function main() {
  requireServerPackages();
  for (const [relativePath, content] of Object.entries(await generateFileContents())) {
    const filePath = path.join(ROOT_DIRECTORY, relativePath);
    if (!process.argv.includes('--check')) {
      fs.writeFileSync(filePath, content);
    } else if (fs.readFileSync(filePath, 'utf8') !== content) {
      exitWithMessage(`${relativePath} is stale: run \`npm run generate:api\`.`);
    }
  }
}

main();
