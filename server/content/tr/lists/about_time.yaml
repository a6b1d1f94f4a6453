label: Time
picker: clock
default: 15:00
items:
  00:00:
    target: gece saat on iki civarında
    english: at about midnight
  00:15:
    target: gece saat on iki on beş civarında
    english: at about 12:15 am
  00:30:
    target: gece saat on iki buçuk civarında
    english: at about 12:30 am
  00:45:
    target: gece saat on iki kırk beş civarında
    english: at about 12:45 am
  01:00:
    target: gece saat bir civarında
    english: at about 1 am
  01:15:
    target: gece saat bir on beş civarında
    english: at about 1:15 am
  01:30:
    target: gece saat bir buçuk civarında
    english: at about 1:30 am
  01:45:
    target: gece saat bir kırk beş civarında
    english: at about 1:45 am
  02:00:
    target: gece saat iki civarında
    english: at about 2 am
  02:15:
    target: gece saat iki on beş civarında
    english: at about 2:15 am
  02:30:
    target: gece saat iki buçuk civarında
    english: at about 2:30 am
  02:45:
    target: gece saat iki kırk beş civarında
    english: at about 2:45 am
  03:00:
    target: sabaha karşı saat üç civarında
    english: at about 3 am
  03:15:
    target: sabaha karşı saat üç on beş civarında
    english: at about 3:15 am
  03:30:
    target: sabaha karşı saat üç buçuk civarında
    english: at about 3:30 am
  03:45:
    target: sabaha karşı saat üç kırk beş civarında
    english: at about 3:45 am
  04:00:
    target: sabaha karşı saat dört civarında
    english: at about 4 am
  04:15:
    target: sabaha karşı saat dört on beş civarında
    english: at about 4:15 am
  04:30:
    target: sabaha karşı saat dört buçuk civarında
    english: at about 4:30 am
  04:45:
    target: sabaha karşı saat dört kırk beş civarında
    english: at about 4:45 am
  05:00:
    target: sabah saat beş civarında
    english: at about 5 am
  05:15:
    target: sabah saat beş on beş civarında
    english: at about 5:15 am
  05:30:
    target: sabah saat beş buçuk civarında
    english: at about 5:30 am
  05:45:
    target: sabah saat beş kırk beş civarında
    english: at about 5:45 am
  06:00:
    target: sabah saat altı civarında
    english: at about 6 am
  06:15:
    target: sabah saat altı on beş civarında
    english: at about 6:15 am
  06:30:
    target: sabah saat altı buçuk civarında
    english: at about 6:30 am
  06:45:
    target: sabah saat altı kırk beş civarında
    english: at about 6:45 am
  07:00:
    target: sabah saat yedi civarında
    english: at about 7 am
  07:15:
    target: sabah saat yedi on beş civarında
    english: at about 7:15 am
  07:30:
    target: sabah saat yedi buçuk civarında
    english: at about 7:30 am
  07:45:
    target: sabah saat yedi kırk beş civarında
    english: at about 7:45 am
  08:00:
    target: sabah saat sekiz civarında
    english: at about 8 am
  08:15:
    target: sabah saat sekiz on beş civarında
    english: at about 8:15 am
  08:30:
    target: sabah saat sekiz buçuk civarında
    english: at about 8:30 am
  08:45:
    target: sabah saat sekiz kırk beş civarında
    english: at about 8:45 am
  09:00:
    target: sabah saat dokuz civarında
    english: at about 9 am
  09:15:
    target: sabah saat dokuz on beş civarında
    english: at about 9:15 am
  09:30:
    target: sabah saat dokuz buçuk civarında
    english: at about 9:30 am
  09:45:
    target: sabah saat dokuz kırk beş civarında
    english: at about 9:45 am
  10:00:
    target: sabah saat on civarında
    english: at about 10 am
  10:15:
    target: sabah saat on on beş civarında
    english: at about 10:15 am
  10:30:
    target: sabah saat on buçuk civarında
    english: at about 10:30 am
  10:45:
    target: sabah saat on kırk beş civarında
    english: at about 10:45 am
  11:00:
    target: sabah saat on bir civarında
    english: at about 11 am
  11:15:
    target: sabah saat on bir on beş civarında
    english: at about 11:15 am
  11:30:
    target: sabah saat on bir buçuk civarında
    english: at about 11:30 am
  11:45:
    target: sabah saat on bir kırk beş civarında
    english: at about 11:45 am
  12:00:
    target: öğlen saat on iki civarında
    english: at about noon
  12:15:
    target: öğlen saat on iki on beş civarında
    english: at about 12:15 pm
  12:30:
    target: öğlen saat on iki buçuk civarında
    english: at about 12:30 pm
  12:45:
    target: öğlen saat on iki kırk beş civarında
    english: at about 12:45 pm
  13:00:
    target: öğleden sonra saat bir civarında
    english: at about 1 pm
  13:15:
    target: öğleden sonra saat bir on beş civarında
    english: at about 1:15 pm
  13:30:
    target: öğleden sonra saat bir buçuk civarında
    english: at about 1:30 pm
  13:45:
    target: öğleden sonra saat bir kırk beş civarında
    english: at about 1:45 pm
  14:00:
    target: öğleden sonra saat iki civarında
    english: at about 2 pm
  14:15:
    target: öğleden sonra saat iki on beş civarında
    english: at about 2:15 pm
  14:30:
    target: öğleden sonra saat iki buçuk civarında
    english: at about 2:30 pm
  14:45:
    target: öğleden sonra saat iki kırk beş civarında
    english: at about 2:45 pm
  15:00:
    target: öğleden sonra saat üç civarında
    english: at about 3 pm
  15:15:
    target: öğleden sonra saat üç on beş civarında
    english: at about 3:15 pm
  15:30:
    target: öğleden sonra saat üç buçuk civarında
    english: at about 3:30 pm
  15:45:
    target: öğleden sonra saat üç kırk beş civarında
    english: at about 3:45 pm
  16:00:
    target: öğleden sonra saat dört civarında
    english: at about 4 pm
  16:15:
    target: öğleden sonra saat dört on beş civarında
    english: at about 4:15 pm
  16:30:
    target: öğleden sonra saat dört buçuk civarında
    english: at about 4:30 pm
  16:45:
    target: öğleden sonra saat dört kırk beş civarında
    english: at about 4:45 pm
  17:00:
    target: akşam saat beş civarında
    english: at about 5 pm
  17:15:
    target: akşam saat beş on beş civarında
    english: at about 5:15 pm
  17:30:
    target: akşam saat beş buçuk civarında
    english: at about 5:30 pm
  17:45:
    target: akşam saat beş kırk beş civarında
    english: at about 5:45 pm
  18:00:
    target: akşam saat altı civarında
    english: at about 6 pm
  18:15:
    target: akşam saat altı on beş civarında
    english: at about 6:15 pm
  18:30:
    target: akşam saat altı buçuk civarında
    english: at about 6:30 pm
  18:45:
    target: akşam saat altı kırk beş civarında
    english: at about 6:45 pm
  19:00:
    target: akşam saat yedi civarında
    english: at about 7 pm
  19:15:
    target: akşam saat yedi on beş civarında
    english: at about 7:15 pm
  19:30:
    target: akşam saat yedi buçuk civarında
    english: at about 7:30 pm
  19:45:
    target: akşam saat yedi kırk beş civarında
    english: at about 7:45 pm
  20:00:
    target: akşam saat sekiz civarında
    english: at about 8 pm
  20:15:
    target: akşam saat sekiz on beş civarında
    english: at about 8:15 pm
  20:30:
    target: akşam saat sekiz buçuk civarında
    english: at about 8:30 pm
  20:45:
    target: akşam saat sekiz kırk beş civarında
    english: at about 8:45 pm
  21:00:
    target: akşam saat dokuz civarında
    english: at about 9 pm
  21:15:
    target: akşam saat dokuz on beş civarında
    english: at about 9:15 pm
  21:30:
    target: akşam saat dokuz buçuk civarında
    english: at about 9:30 pm
  21:45:
    target: akşam saat dokuz kırk beş civarında
    english: at about 9:45 pm
  22:00:
    target: gece saat on civarında
    english: at about 10 pm
  22:15:
    target: gece saat on on beş civarında
    english: at about 10:15 pm
  22:30:
    target: gece saat on buçuk civarında
    english: at about 10:30 pm
  22:45:
    target: gece saat on kırk beş civarında
    english: at about 10:45 pm
  23:00:
    target: gece saat on bir civarında
    english: at about 11 pm
  23:15:
    target: gece saat on bir on beş civarında
    english: at about 11:15 pm
  23:30:
    target: gece saat on bir buçuk civarında
    english: at about 11:30 pm
  23:45:
    target: gece saat on bir kırk beş civarında
    english: at about 11:45 pm
