import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useHub } from '../../hooks/useHub';
import { Screen } from '../Kit';

/**
 * Draws `<Body campaign contents />` once a campaign's notes are in, so nothing moves under a finger.
 * If the campaign is deleted, here or in another tab, the screen leaves.
 */
export function CampaignScope({ campaignId, Body, ...props }) {
  const navigation = useNavigation();
  const { campaign, contents } = useHub(campaignId);
  const gone = !campaign;
  useFocusEffect(
    useCallback(() => {
      if (gone) navigation.goBack();
    }, [gone, navigation]),
  );
  if (!campaign || !contents) return <Screen title={campaign?.name} />;
  return <Body campaign={campaign} contents={contents} {...props} />;
}
