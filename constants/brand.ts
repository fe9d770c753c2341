export const APP_NAME = 'Platepin';
