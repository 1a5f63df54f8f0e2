// The library calls these components as plain functions, so they cannot use hooks or fragments.
import type { ReactElement } from 'react';
import { FlexWidget, type HexColor, SvgWidget, TextWidget } from 'react-native-android-widget';

import type { QuickActionIcon, WidgetContent } from '@/ports/reminders';
import type { ColorName, Colors } from '@/theme/colors';
import { fontFamilies } from '@/theme/typography';

export interface WidgetLayoutProps {
  content: WidgetContent;
  colors: Colors;
  heightDp: number;
}

const HEADER_HEIGHT_DP = 60;
const ROW_HEIGHT_DP = 30;
const CORNER_RADIUS_DP = 16;

const ICON_PATHS: Record<QuickActionIcon, string> = {
  measure: 'M12 15V3l6 3-6 3M8 12l-6 3.5L12 21l10-5.5-6-3.5',
  camera: 'M3 8h4l2-3h6l2 3h4v11H3zM15 13a3 3 0 1 1-6 0a3 3 0 0 1 6 0z',
  scan: 'M4 8V4h4M16 4h4v4M20 16v4h-4M8 20H4v-4M8 12h8',
  reminder: 'M4 17h16l-2-3V9a6 6 0 0 0-12 0v5zM10 21h4',
};

function getHexColor(colors: Colors, name: ColorName): HexColor {
  return colors[name] as HexColor;
}

function createIconSvg(icon: QuickActionIcon, color: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24"><path d="${ICON_PATHS[icon]}" fill="none" stroke="${color}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/></svg>`;
}

export function TodayLayout({ content, colors, heightDp }: WidgetLayoutProps): ReactElement {
  const { title, summary, rows, link } = content.today;
  const rowCount = Math.max(1, Math.floor((heightDp - HEADER_HEIGHT_DP) / ROW_HEIGHT_DP));
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: link }}
      accessibilityLabel={`${title}, ${summary}`}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        borderRadius: CORNER_RADIUS_DP,
        backgroundColor: getHexColor(colors, 'surface'),
      }}
    >
      <FlexWidget
        style={{
          width: 'match_parent',
          height: HEADER_HEIGHT_DP,
          justifyContent: 'center',
          paddingHorizontal: 16,
          borderTopLeftRadius: CORNER_RADIUS_DP,
          borderTopRightRadius: CORNER_RADIUS_DP,
          backgroundColor: getHexColor(colors, 'header'),
        }}
      >
        <TextWidget
          text={title}
          maxLines={1}
          style={{
            fontSize: 16,
            fontFamily: fontFamilies.semiBold,
            color: getHexColor(colors, 'onHeader'),
          }}
        />
        <TextWidget
          text={summary}
          maxLines={1}
          truncate="END"
          style={{
            fontSize: 13,
            fontFamily: fontFamilies.regular,
            color: getHexColor(colors, 'onHeaderSecondary'),
          }}
        />
      </FlexWidget>
      {rows.slice(0, rowCount).map((row, index) => (
        <FlexWidget
          key={index}
          style={{
            width: 'match_parent',
            height: ROW_HEIGHT_DP,
            flexDirection: 'row',
            alignItems: 'center',
            justifyContent: 'space-between',
            paddingHorizontal: 16,
          }}
        >
          <TextWidget
            text={row.label}
            style={{
              fontSize: 15,
              fontFamily: fontFamilies.regular,
              color: getHexColor(colors, 'text'),
            }}
          />
          <TextWidget
            text={row.time}
            style={{
              fontSize: 15,
              fontFamily: fontFamilies.semiBold,
              color: getHexColor(colors, row.tone),
            }}
          />
        </FlexWidget>
      ))}
    </FlexWidget>
  );
}

export function QuickActionsLayout({ content, colors }: WidgetLayoutProps): ReactElement {
  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        height: 'match_parent',
        flexDirection: 'row',
        borderRadius: CORNER_RADIUS_DP,
        backgroundColor: getHexColor(colors, 'surface'),
      }}
    >
      {content.quickActions.map(({ icon, label, link }) => (
        <FlexWidget
          key={icon}
          clickAction="OPEN_URI"
          clickActionData={{ uri: link }}
          accessibilityLabel={label}
          style={{
            flex: 1,
            width: 0,
            height: 'match_parent',
            alignItems: 'center',
            justifyContent: 'center',
          }}
        >
          <SvgWidget svg={createIconSvg(icon, colors.primary)} style={{ width: 26, height: 26 }} />
          <TextWidget
            text={label}
            maxLines={1}
            style={{
              fontSize: 13,
              fontFamily: fontFamilies.regular,
              color: getHexColor(colors, 'text'),
            }}
          />
        </FlexWidget>
      ))}
    </FlexWidget>
  );
}
