import Search from 'lucide-react-native/icons/search';
import TextField from './TextField';

type Props = {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
};

export default function SearchField(props: Props) {
  return (
    <TextField
      icon={Search}
      role="searchbox"
      autoCapitalize="none"
      autoCorrect={false}
      clearButtonMode="always"
      enterKeyHint="search"
      {...props}
    />
  );
}
