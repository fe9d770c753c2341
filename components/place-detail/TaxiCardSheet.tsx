import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Language } from '@/constants/languages';
import { spacing } from '@/constants/theme';
import { formatArea } from '@/utils/labels';
import { showToast } from '@/utils/toast';

/** "Please take me here", for the driver and so in the country's language, whatever the interface language. */
const DRIVER_REQUESTS: Record<string, string> = {
  KR: '이곳으로 가 주세요.',
  JP: 'ここまでお願いします。',
  TH: 'กรุณาพาไปที่นี่',
  VN: 'Làm ơn đưa tôi đến đây.',
  ID: 'Tolong antar saya ke sini.',
  MY: 'Tolong hantar saya ke sini.',
  SG: 'Please take me here.',
  PH: 'Pakihatid po ako rito.',
};
const AREA_LANGUAGES: Record<string, Language> = { KR: 'ko', JP: 'ja' };

interface TaxiCardSheetProps {
  place: Schemas['Place'];
  onClose: () => void;
}

/** The original name and address in large type. Without an address it shows the district and region. */
export function TaxiCardSheet({ place, onClose }: TaxiCardSheetProps): ReactElement {
  const { t } = useTranslation();
  const { nameOriginal, branch, region } = place;
  const name = branch && !nameOriginal.includes(branch) ? `${nameOriginal} ${branch}` : nameOriginal;
  const address = place.address || formatArea(place, AREA_LANGUAGES[region.countryCode] ?? 'en');
  const request = DRIVER_REQUESTS[region.countryCode];

  async function copyText(): Promise<void> {
    await setStringAsync(`${name}\n${address}`.trim());
    showToast(t('common.copied'));
  }

  return (
    <Sheet title={t('placeDetail.taxi.open')} isFullHeight onClose={onClose}>
      <ScrollView testID="taxi-card" contentContainerStyle={styles.card}>
        {request && (
          <Text variant="headline" color="accent">
            {request}
          </Text>
        )}
        <Text selectable variant="title" style={styles.name}>
          {name}
        </Text>
        <Divider />
        <Text selectable style={styles.address}>
          {address}
        </Text>
      </ScrollView>
      <View style={styles.footer}>
        <Button icon="copy-outline" label={t('placeDetail.taxi.copy')} onPress={copyText} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl, padding: spacing.gutter },
  name: { fontSize: 46, lineHeight: 60 },
  address: { fontSize: 30, lineHeight: 42, fontWeight: '600' },
  footer: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
