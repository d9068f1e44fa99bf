import type { AuthDiscoveryDocument, AuthRequest, AuthSessionResult } from 'expo-auth-session';

/** Shows an authorization request in the system browser. */
export type AuthPrompt = (request: AuthRequest, discovery: AuthDiscoveryDocument) => Promise<AuthSessionResult>;

export const promptInSystemBrowser: AuthPrompt = (request, discovery) => request.promptAsync(discovery);
