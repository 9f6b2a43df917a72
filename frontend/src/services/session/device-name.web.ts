// In this order, since each browser and system also names those that it descends from.
const BROWSERS = {
  Edge: /Edg/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
};
const SYSTEMS = ['iPhone', 'iPad', 'Android', 'Windows', 'Mac', 'Linux'];

export function deviceName(): string {
  const { userAgent } = navigator;
  const [browser] = Object.entries(BROWSERS).find(([, sign]) => sign.test(userAgent)) ?? [
    'Browser',
  ];
  const system = SYSTEMS.find((name) => userAgent.includes(name));
  return system ? `${browser} on ${system}` : browser;
}
