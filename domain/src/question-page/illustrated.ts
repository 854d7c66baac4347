import { button, create, icon } from './dom';
import type { Typesetter } from './typesetter';

function image(url: string, alt: string): HTMLElement {
  const picture = create('img', { src: url, alt, referrerpolicy: 'no-referrer' });
  const figure = create('figure', { class: 'picture photo' }, picture);
  picture.addEventListener('error', () => {
    const retry = () => {
      notice.replaceWith(figure);
      picture.src = url;
    };
    const notice = button({ class: 'retry' }, retry, 'The image did not load. Tap to try again.');
    figure.replaceWith(notice);
  });
  return figure;
}

/** A text with its image under it, and a zoom button on each picture. */
export function illustrated(typesetter: Typesetter, text: string, imageUrl?: string | null, alt = '') {
  const prose = typesetter.prose(text);
  if (imageUrl) prose.append(image(imageUrl, alt));
  for (const picture of Array.from(prose.querySelectorAll('.picture'))) {
    picture.append(
      create(
        'button',
        { type: 'button', class: 'enlarge', 'aria-label': 'Enlarge picture' },
        icon('enlarge'),
      ),
    );
  }
  return prose;
}
