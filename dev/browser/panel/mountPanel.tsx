import { createRoot } from 'react-dom/client';
import { fetchDemoData } from './api';
import DevPanel from './DevPanel';
import './panel.css';

export async function mountPanel(rootElement: HTMLElement): Promise<void> {
  createRoot(rootElement).render(<DevPanel demoData={await fetchDemoData()} />);
}
