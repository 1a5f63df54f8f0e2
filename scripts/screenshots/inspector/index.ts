import { checkControls } from './checkControls';
import { checkText } from './checkText';
import { listVisibleElements } from './listVisibleElements';
import { waitForRendering } from './waitForRendering';

window.inspector = {
  waitForRendering,
  listFindings: () => [...checkControls(), ...checkText()],
  scrollToEnd: () => {
    for (const element of listVisibleElements('div')) {
      if (getComputedStyle(element).overflowY === 'auto') element.scrollTop = element.scrollHeight;
    }
  },
};
