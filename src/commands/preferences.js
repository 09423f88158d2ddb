export const setCrashReporting = (ctx, { isOn }) => ctx.settings.update({ crashReporting: Boolean(isOn) });
