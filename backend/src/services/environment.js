// Access to settings in environment variables.

/** Returns `env[name]`, or throws an error that names the variable when it is absent or empty. */
export function readRequiredVariable(env, name) {
  if (!env[name]) throw new Error(`Missing environment variable ${name}; see docs/deployment.md`)
  return env[name]
}
