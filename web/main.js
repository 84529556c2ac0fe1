import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import App from '../App.js';

// Takes screens that are not showing out of the page, and so out of the tab order.
enableScreens();

const root = /** @type {HTMLElement} */ (document.getElementById('root'));

// Safari lays its keyboard over the page instead of resizing it.
visualViewport?.addEventListener('resize', () => {
  if (visualViewport?.scale !== 1) return;
  root.style.height = `${visualViewport.height}px`;
  scrollTo(0, 0);
});

createRoot(root).render(<App restart={() => location.reload()} />);
