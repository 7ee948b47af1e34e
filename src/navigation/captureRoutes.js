export const captureTabs = [];

export const captureScreens = [];
