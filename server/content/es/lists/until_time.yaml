label: Time
picker: clock
default: 15:00
items:
  00:00:
    target: hasta las doce de la noche
    english: until midnight
  00:15:
    target: hasta las doce y cuarto de la noche
    english: until 12:15 am
  00:30:
    target: hasta las doce y media de la noche
    english: until 12:30 am
  00:45:
    target: hasta la una menos cuarto de la madrugada
    english: until 12:45 am
  01:00:
    target: hasta la una de la madrugada
    english: until 1 am
  01:15:
    target: hasta la una y cuarto de la madrugada
    english: until 1:15 am
  01:30:
    target: hasta la una y media de la madrugada
    english: until 1:30 am
  01:45:
    target: hasta las dos menos cuarto de la madrugada
    english: until 1:45 am
  02:00:
    target: hasta las dos de la madrugada
    english: until 2 am
  02:15:
    target: hasta las dos y cuarto de la madrugada
    english: until 2:15 am
  02:30:
    target: hasta las dos y media de la madrugada
    english: until 2:30 am
  02:45:
    target: hasta las tres menos cuarto de la madrugada
    english: until 2:45 am
  03:00:
    target: hasta las tres de la madrugada
    english: until 3 am
  03:15:
    target: hasta las tres y cuarto de la madrugada
    english: until 3:15 am
  03:30:
    target: hasta las tres y media de la madrugada
    english: until 3:30 am
  03:45:
    target: hasta las cuatro menos cuarto de la madrugada
    english: until 3:45 am
  04:00:
    target: hasta las cuatro de la madrugada
    english: until 4 am
  04:15:
    target: hasta las cuatro y cuarto de la madrugada
    english: until 4:15 am
  04:30:
    target: hasta las cuatro y media de la madrugada
    english: until 4:30 am
  04:45:
    target: hasta las cinco menos cuarto de la madrugada
    english: until 4:45 am
  05:00:
    target: hasta las cinco de la madrugada
    english: until 5 am
  05:15:
    target: hasta las cinco y cuarto de la madrugada
    english: until 5:15 am
  05:30:
    target: hasta las cinco y media de la madrugada
    english: until 5:30 am
  05:45:
    target: hasta las seis menos cuarto de la mañana
    english: until 5:45 am
  06:00:
    target: hasta las seis de la mañana
    english: until 6 am
  06:15:
    target: hasta las seis y cuarto de la mañana
    english: until 6:15 am
  06:30:
    target: hasta las seis y media de la mañana
    english: until 6:30 am
  06:45:
    target: hasta las siete menos cuarto de la mañana
    english: until 6:45 am
  07:00:
    target: hasta las siete de la mañana
    english: until 7 am
  07:15:
    target: hasta las siete y cuarto de la mañana
    english: until 7:15 am
  07:30:
    target: hasta las siete y media de la mañana
    english: until 7:30 am
  07:45:
    target: hasta las ocho menos cuarto de la mañana
    english: until 7:45 am
  08:00:
    target: hasta las ocho de la mañana
    english: until 8 am
  08:15:
    target: hasta las ocho y cuarto de la mañana
    english: until 8:15 am
  08:30:
    target: hasta las ocho y media de la mañana
    english: until 8:30 am
  08:45:
    target: hasta las nueve menos cuarto de la mañana
    english: until 8:45 am
  09:00:
    target: hasta las nueve de la mañana
    english: until 9 am
  09:15:
    target: hasta las nueve y cuarto de la mañana
    english: until 9:15 am
  09:30:
    target: hasta las nueve y media de la mañana
    english: until 9:30 am
  09:45:
    target: hasta las diez menos cuarto de la mañana
    english: until 9:45 am
  10:00:
    target: hasta las diez de la mañana
    english: until 10 am
  10:15:
    target: hasta las diez y cuarto de la mañana
    english: until 10:15 am
  10:30:
    target: hasta las diez y media de la mañana
    english: until 10:30 am
  10:45:
    target: hasta las once menos cuarto de la mañana
    english: until 10:45 am
  11:00:
    target: hasta las once de la mañana
    english: until 11 am
  11:15:
    target: hasta las once y cuarto de la mañana
    english: until 11:15 am
  11:30:
    target: hasta las once y media de la mañana
    english: until 11:30 am
  11:45:
    target: hasta las doce menos cuarto de la mañana
    english: until 11:45 am
  12:00:
    target: hasta las doce del mediodía
    english: until noon
  12:15:
    target: hasta las doce y cuarto del mediodía
    english: until 12:15 pm
  12:30:
    target: hasta las doce y media del mediodía
    english: until 12:30 pm
  12:45:
    target: hasta la una menos cuarto de la tarde
    english: until 12:45 pm
  13:00:
    target: hasta la una de la tarde
    english: until 1 pm
  13:15:
    target: hasta la una y cuarto de la tarde
    english: until 1:15 pm
  13:30:
    target: hasta la una y media de la tarde
    english: until 1:30 pm
  13:45:
    target: hasta las dos menos cuarto de la tarde
    english: until 1:45 pm
  14:00:
    target: hasta las dos de la tarde
    english: until 2 pm
  14:15:
    target: hasta las dos y cuarto de la tarde
    english: until 2:15 pm
  14:30:
    target: hasta las dos y media de la tarde
    english: until 2:30 pm
  14:45:
    target: hasta las tres menos cuarto de la tarde
    english: until 2:45 pm
  15:00:
    target: hasta las tres de la tarde
    english: until 3 pm
  15:15:
    target: hasta las tres y cuarto de la tarde
    english: until 3:15 pm
  15:30:
    target: hasta las tres y media de la tarde
    english: until 3:30 pm
  15:45:
    target: hasta las cuatro menos cuarto de la tarde
    english: until 3:45 pm
  16:00:
    target: hasta las cuatro de la tarde
    english: until 4 pm
  16:15:
    target: hasta las cuatro y cuarto de la tarde
    english: until 4:15 pm
  16:30:
    target: hasta las cuatro y media de la tarde
    english: until 4:30 pm
  16:45:
    target: hasta las cinco menos cuarto de la tarde
    english: until 4:45 pm
  17:00:
    target: hasta las cinco de la tarde
    english: until 5 pm
  17:15:
    target: hasta las cinco y cuarto de la tarde
    english: until 5:15 pm
  17:30:
    target: hasta las cinco y media de la tarde
    english: until 5:30 pm
  17:45:
    target: hasta las seis menos cuarto de la tarde
    english: until 5:45 pm
  18:00:
    target: hasta las seis de la tarde
    english: until 6 pm
  18:15:
    target: hasta las seis y cuarto de la tarde
    english: until 6:15 pm
  18:30:
    target: hasta las seis y media de la tarde
    english: until 6:30 pm
  18:45:
    target: hasta las siete menos cuarto de la tarde
    english: until 6:45 pm
  19:00:
    target: hasta las siete de la tarde
    english: until 7 pm
  19:15:
    target: hasta las siete y cuarto de la tarde
    english: until 7:15 pm
  19:30:
    target: hasta las siete y media de la tarde
    english: until 7:30 pm
  19:45:
    target: hasta las ocho menos cuarto de la tarde
    english: until 7:45 pm
  20:00:
    target: hasta las ocho de la tarde
    english: until 8 pm
  20:15:
    target: hasta las ocho y cuarto de la tarde
    english: until 8:15 pm
  20:30:
    target: hasta las ocho y media de la tarde
    english: until 8:30 pm
  20:45:
    target: hasta las nueve menos cuarto de la noche
    english: until 8:45 pm
  21:00:
    target: hasta las nueve de la noche
    english: until 9 pm
  21:15:
    target: hasta las nueve y cuarto de la noche
    english: until 9:15 pm
  21:30:
    target: hasta las nueve y media de la noche
    english: until 9:30 pm
  21:45:
    target: hasta las diez menos cuarto de la noche
    english: until 9:45 pm
  22:00:
    target: hasta las diez de la noche
    english: until 10 pm
  22:15:
    target: hasta las diez y cuarto de la noche
    english: until 10:15 pm
  22:30:
    target: hasta las diez y media de la noche
    english: until 10:30 pm
  22:45:
    target: hasta las once menos cuarto de la noche
    english: until 10:45 pm
  23:00:
    target: hasta las once de la noche
    english: until 11 pm
  23:15:
    target: hasta las once y cuarto de la noche
    english: until 11:15 pm
  23:30:
    target: hasta las once y media de la noche
    english: until 11:30 pm
  23:45:
    target: hasta las doce menos cuarto de la noche
    english: until 11:45 pm
