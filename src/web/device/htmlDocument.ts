import { noop } from 'es-toolkit/function';

import type { Language } from '../../domain/records';
import type { HtmlDocument } from '../../ports/device';

/** A browser selects Han glyphs and the screen reader's voice by `lang`. */
function setLanguage(language: Language): void {
  document.documentElement.lang = language;
  // By default a browser breaks Korean lines inside words.
  document.documentElement.style.wordBreak = language === 'ko' ? 'keep-all' : '';
}

/** Removes the browser's Download, Cast and "Save video as", which would skip verification. */
function configureVideoElement(element: HTMLVideoElement): void {
  element.setAttribute('controlslist', 'nodownload noremoteplayback');
  element.disableRemotePlayback = true;
  element.oncontextmenu = (event) => event.preventDefault();
  // In a browser, `player.play()` has no effect before the element is mounted. If playback is
  // refused, the play button remains.
  element.play().catch(noop);
}

export const htmlDocument: HtmlDocument = { setLanguage, configureVideoElement };
