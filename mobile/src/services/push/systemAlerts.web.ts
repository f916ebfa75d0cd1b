// A phone's browser shows system alerts only through a push service, so the web has just the card inside the app.

export const allowSystemAlerts = async () => false;
export const systemAlertsAreDenied = async () => false;
export const showSystemAlert = async () => undefined;
export const onSystemAlertTap = () => () => undefined;
export const clearSystemAlerts = async () => undefined;
