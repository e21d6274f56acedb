/** The entry points export every function under this name, so each deploys as `api-<name>`. */
const FUNCTION_GROUP = 'api';

export function getDeployedFunctionName(name) {
  return `${FUNCTION_GROUP}-${name}`;
}
