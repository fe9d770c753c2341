export const APP_NAME = 'Platepin';
export const APPLICATION_ID = 'app.platepin';
