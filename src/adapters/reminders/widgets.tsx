import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import type { WidgetContent, Widgets } from '@/ports/reminders';
import { darkColors, lightColors } from '@/theme/colors';

import { QuickActionsLayout, TodayLayout } from './widgetLayouts';

// The names of the provider classes in android/app/src/main/java/app/sihadda/widget.
const TODAY_WIDGET = 'TodayWidget';
const QUICK_ACTIONS_WIDGET = 'QuickActionsWidget';

function createWidget(content: WidgetContent, info: WidgetInfo): WidgetRepresentation {
  const Layout = info.widgetName === TODAY_WIDGET ? TodayLayout : QuickActionsLayout;
  return {
    light: <Layout content={content} colors={lightColors} heightDp={info.height} />,
    dark: <Layout content={content} colors={darkColors} heightDp={info.height} />,
  };
}

export const widgets: Widgets = {
  async update(content) {
    for (const widgetName of [TODAY_WIDGET, QUICK_ACTIONS_WIDGET]) {
      await requestWidgetUpdate({ widgetName, renderWidget: info => createWidget(content, info) });
    }
  },
  registerContentLoader(loadContent) {
    registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
      if (widgetAction === 'WIDGET_DELETED') return;
      renderWidget(createWidget(await loadContent(), widgetInfo));
    });
  },
};
