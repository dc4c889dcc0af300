import type { WidgetBridge } from '../../../mobile/src/device/WidgetBridge';

export const WIDGET_STATE_KEY = 'dev.widgetState';

/** localStorage stands in for the app group: the dev panel reads it from another frame. */
export const browserWidgetBridge: WidgetBridge = {
  saveState: state =>
    localStorage.setItem(WIDGET_STATE_KEY, JSON.stringify(state)),
  clearState: () => localStorage.removeItem(WIDGET_STATE_KEY),
};
