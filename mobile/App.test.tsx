import { render, screen } from '@testing-library/react-native';
import { getApps } from 'firebase/app';
import App from './App';

jest.mock('./firebase.config.json', () => ({
  apiKey: '',
  appId: 'app',
  projectId: '',
}));
jest.mock('./platform/createDeviceServices', () => ({}));

describe('with incomplete Firebase settings', () => {
  it('names the missing settings and their file', () => {
    render(<App />);

    expect(
      screen.getByText(/Set apiKey, projectId in mobile\/firebase.config.json/),
    ).toBeOnTheScreen();
  });

  it('connects to no Firebase project', () => {
    render(<App />);

    expect(getApps()).toEqual([]);
  });
});
