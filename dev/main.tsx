import { createRoot } from 'react-dom/client';
import { App } from '../src/app/App';
import { createBrowserServices } from './createBrowserServices';
import './preview.css';

const container = document.getElementById('root');
if (container === null) {
  throw new Error('index.html has no element with id "root".');
}
createRoot(container).render(<App services={createBrowserServices()} />);
