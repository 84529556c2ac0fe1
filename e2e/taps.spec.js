import { button, expect, field, press, rows, test, text, verse, writeNote } from './app.js';
import { bookmark, writePrayers } from './marks.js';

test.use({ hasTouch: true });

const selectedVerses = (page) => page.getByRole('region', { name: 'Selected verses' });

for (const pointer of ['mouse', 'touch']) {
  /** Taps a control, and again a few points away once the first tap has had its effect. */
  async function doubleTap(page, control, effect) {
    await control.click({ trial: true });
    const { x, y, width, height } = await control.evaluate((element) =>
      element.getClientRects()[0].toJSON(),
    );
    const tap = (shift) => {
      const point = [x + width / 2 + shift, y + height / 2 - shift];
      return pointer === 'mouse' ? page.mouse.click(...point) : page.touchscreen.tap(...point);
    };
    // The guard's time is counted by an animation. Stopping that keeps a slow machine from using it up.
    const devtools = await page.context().newCDPSession(page);
    await devtools.send('Animation.setPlaybackRate', { playbackRate: 0 });
    await tap(0);
    await effect();
    await tap(4);
    await devtools.send('Animation.setPlaybackRate', { playbackRate: 1 });
  }

  test.describe(`a double tap by ${pointer}`, () => {
    test('answers one prayer', async ({ page }) => {
      await writePrayers(page, 'Rain', 'Work', 'Health');
      const open = button(page, 'Mark answered');
      await doubleTap(page, open.first(), () => expect(open).toHaveCount(2));
      await press(page, 'Answered');
      await expect(rows(page)).toHaveText([/Health/]);
    });

    test('removes one bookmark, and does not fall through the closing sheet', async ({ page }) => {
      await page.goto('/bible/WEB/John.3');
      for (const number of [1, 2, 3]) await bookmark(page, number);
      await press(page, 'Bookmarks and highlights');
      const removers = page.getByRole('button', { name: /^Remove bookmark/ });
      await doubleTap(page, removers.first(), () => expect(removers).toHaveCount(2));
      await doubleTap(page, text(page, 'John 3:1'), () => expect(removers).toHaveCount(0));
      await press(page, 'Bookmarks and highlights');
      await expect(removers).toHaveCount(2);
      await expect(selectedVerses(page)).toHaveCount(0);
    });

    test('opens a sheet and leaves it open, and goes back once', async ({ page }) => {
      await writeNote(page, 'Rom 8:28');
      await doubleTap(page, button(page, 'Details'), () => button(page, 'Done').waitFor());
      await press(page, 'Done', 'Romans 8:28');
      await verse(page, 28).waitFor();
      await doubleTap(page, button(page, 'Back'), () => button(page, 'Details').waitFor());
      await press(page, 'Details');
      await expect(page).toHaveURL(/note/);
    });

    test('reaches neither a tab nor a field that it uncovers', async ({ page }) => {
      const closed = () => expect(page.getByRole('dialog')).toHaveCount(0);
      await page.goto('/bible/WEB/John.3');
      await verse(page, 1).click();
      await press(page, 'Bookmark');
      await doubleTap(page, button(page, 'Save bookmark'), closed);
      await press(page, 'Next chapter');
      await expect(page).toHaveURL('/bible/WEB/John.4');

      await writeNote(page, 'Grace');
      await press(page, 'Details');
      await doubleTap(page, button(page, 'Done'), closed);
      await expect(button(page, 'Details')).toBeFocused();
    });

    test('turns two chapters, and selects and deselects a verse', async ({ page }) => {
      await page.goto('/bible/WEB/John.3');
      await doubleTap(page, button(page, 'Next chapter'), () => expect(page).toHaveURL(/John.4/));
      await expect(page).toHaveURL('/bible/WEB/John.5');
      await expect(verse(page, 1)).toContainText('a feast');
      await doubleTap(page, verse(page, 1), () => selectedVerses(page).waitFor());
      await expect(selectedVerses(page)).toBeHidden();
    });

    test('on a verse presses nothing in the panel that opens over it', async ({ page }) => {
      await page.goto('/bible/WEB/Ps.119');
      await verse(page, 50).evaluate((element) => element.scrollIntoView({ block: 'end' }));
      await page.evaluate(() => {
        window.clickedInPanel = false;
        const note = ({ target }) =>
          (window.clickedInPanel ||= !!target.closest('[role=region], section'));
        addEventListener('click', note, true);
      });
      await doubleTap(page, verse(page, 50), () => selectedVerses(page).waitFor());
      expect(await page.evaluate(() => window.clickedInPanel)).toBe(false);
      await expect(selectedVerses(page)).toContainText('Psalm 119:50');
    });
  });
}

test('a double click selects a word, and a key may be pressed twice', async ({ page }) => {
  await writeNote(page, 'Amazing grace');
  await field(page, 'Note').dblclick({ position: { x: 45, y: 15 } });
  await page.keyboard.type('Saving');
  await expect(field(page, 'Note')).toHaveValue(/^Saving ?grace$/);

  await page.goto('/bible/WEB/John.3');
  await button(page, 'Next chapter').press('Enter');
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL('/bible/WEB/John.5');
});
