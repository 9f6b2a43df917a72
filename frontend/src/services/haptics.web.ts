export const feelSave = () => {};

export const feelDelete = () => {};
