export const API_PORT = 8000;
export const INBOX_PORT = 8025;
