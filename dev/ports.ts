export const API_PORT = 8000;
export const INBOX_PORT = 8025;
export const METRO_PORT = 8081;
