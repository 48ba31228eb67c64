import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../../components/Button';
import { ChipField } from '../../components/ChipField';
import { createSportOption, filterBySport, listVenueSports, selectIdForSport } from '../forms';

const createNamedOption = ({ id, name }) => ({ value: id, label: name });

/** The sport, and the teacher and the court among those that have it. */
export function SportFields({
  form: { control, getValues, setValue, clearErrors },
  venue,
  teachers,
}) {
  const { t } = useTranslation('ownerClasses');
  const navigation = useNavigation();
  const sport = useWatch({ control, name: 'sport' });
  const { courts } = venue;

  useEffect(() => {
    setValue('teacherId', selectIdForSport(teachers, sport, getValues('teacherId')));
    setValue('courtId', selectIdForSport(courts, sport, getValues('courtId')));
    clearErrors(['teacherId', 'courtId']);
  }, [sport, teachers, courts, getValues, setValue, clearErrors]);

  return (
    <>
      <ChipField
        control={control}
        name="sport"
        label={t('editor.sport')}
        options={listVenueSports(venue).map(createSportOption)}
      />
      <View>
        <ChipField
          control={control}
          name="teacherId"
          label={t('editor.teacher')}
          options={filterBySport(teachers, sport).map(createNamedOption)}
        />
        <Button
          variant="link"
          icon="plus"
          label={t('list.addTeacher')}
          onPress={() => navigation.navigate('TeacherEditor', { venueId: venue.id, sport })}
          style={styles.addTeacher}
        />
      </View>
      <ChipField
        control={control}
        name="courtId"
        label={t('editor.court')}
        options={filterBySport(courts, sport).map(createNamedOption)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  addTeacher: { alignSelf: 'flex-start' },
});
