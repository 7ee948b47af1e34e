export const reviewTabs = [];

export const reviewScreens = [];
