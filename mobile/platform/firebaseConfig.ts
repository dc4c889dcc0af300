const REQUIRED_KEYS = ['apiKey', 'appId', 'projectId'] as const;

/** The default of both the client SDK and the backend. */
const FUNCTIONS_REGION = 'us-central1';

type FirebaseConfig = Record<(typeof REQUIRED_KEYS)[number], string>;

export function findMissingKeys(config: Partial<FirebaseConfig>): string[] {
  return REQUIRED_KEYS.filter(key => !config[key]?.trim());
}

export function getFunctionsUrl({ projectId }: FirebaseConfig): string {
  return `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net`;
}
