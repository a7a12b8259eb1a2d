/** One mode switch of a fake or stand-in. */
export interface DevSetting<Mode extends string = string> {
  modes: readonly Mode[];
  getMode(): Mode;
  setMode(mode: Mode): void;
}

/** By name. The dev menu lists these; the browser preview also takes them from its URL, as in `?purchase=locked`. */
export const devSettings = new Map<string, DevSetting>();

/** Lists the `mode` property of `target` in the dev menu, and returns `target`. */
export function registerModes<Mode extends string, Target extends { mode: Mode }>(
  name: string,
  modes: readonly Mode[],
  target: Target,
): Target {
  const setting: DevSetting<Mode> = { modes, getMode: () => target.mode, setMode: (mode) => (target.mode = mode) };
  devSettings.set(name, setting);
  return target;
}
