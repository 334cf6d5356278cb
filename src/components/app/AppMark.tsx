import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

const ICON_ARTWORK =
  '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024"><rect width="1024" height="1024" fill="#4F46E5"/><path d="M742 190C560 196 372 320 342 566L470 556L452 520C520 520 572 502 612 466L566 446C668 414 728 318 742 190Z" fill="#fff"/><path d="M276 704C340 552 440 414 606 300" stroke="#4F46E5" stroke-width="18" stroke-linecap="round" fill="none"/><path d="M352 556L278 700" stroke="#fff" stroke-width="26" stroke-linecap="round"/><path d="M250 796H470V716H630V636H780" stroke="#FBBF24" stroke-width="40" stroke-linecap="round" stroke-linejoin="round" fill="none"/></svg>';

export function AppMark(): ReactElement {
  return (
    <View aria-hidden className="overflow-hidden rounded-[7px]">
      <SvgXml xml={ICON_ARTWORK} width={28} height={28} />
    </View>
  );
}
