/** Each tab keeps its own, through reloads. */
export const preferences = {
  get: (key: string) => sessionStorage.getItem(key),
  set: (key: string, value: string) => sessionStorage.setItem(key, value),
};
