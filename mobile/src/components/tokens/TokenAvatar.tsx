import {
  findListedToken,
  type NetworkId,
  type Token,
  type TokenKind,
} from '@rangebell/core';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, tokenFills } from '../../theme';
import AppText from '../common/AppText';

type Props = { network: NetworkId; token: Token };

/** Wrapped and bridged tokens take the letter of the underlying asset. */
function getInitial(symbol: string, kind: TokenKind | 'unlisted'): string {
  switch (kind) {
    case 'bitcoin':
      return 'B';
    case 'ether':
      return 'E';
    case 'native':
      return symbol.replace(/^W/, '').charAt(0);
    default: {
      const [firstCodePoint = '?'] = symbol;
      return firstCodePoint.toUpperCase();
    }
  }
}

export default function TokenAvatar({ network, token }: Props) {
  const kind = findListedToken(network, token.address)?.kind ?? 'unlisted';
  return (
    <View style={[styles.circle, { backgroundColor: tokenFills[kind] }]}>
      <AppText variant="micro" weight="semibold" allowFontScaling={false}>
        {getInitial(token.symbol, kind)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: sizes.tokenAvatar,
    height: sizes.tokenAvatar,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: sizes.border,
    borderColor: colors.screen,
  },
});
