label: Until
picker: clock
default: 17:00
items:
  00:00:
    target: gece saat on ikiye kadar
    english: until midnight
  00:15:
    target: gece saat on iki on beşe kadar
    english: until 12:15 am
  00:30:
    target: gece saat on iki buçuğa kadar
    english: until 12:30 am
  00:45:
    target: gece saat on iki kırk beşe kadar
    english: until 12:45 am
  01:00:
    target: gece saat bire kadar
    english: until 1 am
  01:15:
    target: gece saat bir on beşe kadar
    english: until 1:15 am
  01:30:
    target: gece saat bir buçuğa kadar
    english: until 1:30 am
  01:45:
    target: gece saat bir kırk beşe kadar
    english: until 1:45 am
  02:00:
    target: gece saat ikiye kadar
    english: until 2 am
  02:15:
    target: gece saat iki on beşe kadar
    english: until 2:15 am
  02:30:
    target: gece saat iki buçuğa kadar
    english: until 2:30 am
  02:45:
    target: gece saat iki kırk beşe kadar
    english: until 2:45 am
  03:00:
    target: sabaha karşı saat üçe kadar
    english: until 3 am
  03:15:
    target: sabaha karşı saat üç on beşe kadar
    english: until 3:15 am
  03:30:
    target: sabaha karşı saat üç buçuğa kadar
    english: until 3:30 am
  03:45:
    target: sabaha karşı saat üç kırk beşe kadar
    english: until 3:45 am
  04:00:
    target: sabaha karşı saat dörde kadar
    english: until 4 am
  04:15:
    target: sabaha karşı saat dört on beşe kadar
    english: until 4:15 am
  04:30:
    target: sabaha karşı saat dört buçuğa kadar
    english: until 4:30 am
  04:45:
    target: sabaha karşı saat dört kırk beşe kadar
    english: until 4:45 am
  05:00:
    target: sabah saat beşe kadar
    english: until 5 am
  05:15:
    target: sabah saat beş on beşe kadar
    english: until 5:15 am
  05:30:
    target: sabah saat beş buçuğa kadar
    english: until 5:30 am
  05:45:
    target: sabah saat beş kırk beşe kadar
    english: until 5:45 am
  06:00:
    target: sabah saat altıya kadar
    english: until 6 am
  06:15:
    target: sabah saat altı on beşe kadar
    english: until 6:15 am
  06:30:
    target: sabah saat altı buçuğa kadar
    english: until 6:30 am
  06:45:
    target: sabah saat altı kırk beşe kadar
    english: until 6:45 am
  07:00:
    target: sabah saat yediye kadar
    english: until 7 am
  07:15:
    target: sabah saat yedi on beşe kadar
    english: until 7:15 am
  07:30:
    target: sabah saat yedi buçuğa kadar
    english: until 7:30 am
  07:45:
    target: sabah saat yedi kırk beşe kadar
    english: until 7:45 am
  08:00:
    target: sabah saat sekize kadar
    english: until 8 am
  08:15:
    target: sabah saat sekiz on beşe kadar
    english: until 8:15 am
  08:30:
    target: sabah saat sekiz buçuğa kadar
    english: until 8:30 am
  08:45:
    target: sabah saat sekiz kırk beşe kadar
    english: until 8:45 am
  09:00:
    target: sabah saat dokuza kadar
    english: until 9 am
  09:15:
    target: sabah saat dokuz on beşe kadar
    english: until 9:15 am
  09:30:
    target: sabah saat dokuz buçuğa kadar
    english: until 9:30 am
  09:45:
    target: sabah saat dokuz kırk beşe kadar
    english: until 9:45 am
  10:00:
    target: sabah saat ona kadar
    english: until 10 am
  10:15:
    target: sabah saat on on beşe kadar
    english: until 10:15 am
  10:30:
    target: sabah saat on buçuğa kadar
    english: until 10:30 am
  10:45:
    target: sabah saat on kırk beşe kadar
    english: until 10:45 am
  11:00:
    target: sabah saat on bire kadar
    english: until 11 am
  11:15:
    target: sabah saat on bir on beşe kadar
    english: until 11:15 am
  11:30:
    target: sabah saat on bir buçuğa kadar
    english: until 11:30 am
  11:45:
    target: sabah saat on bir kırk beşe kadar
    english: until 11:45 am
  12:00:
    target: öğlen saat on ikiye kadar
    english: until noon
  12:15:
    target: öğlen saat on iki on beşe kadar
    english: until 12:15 pm
  12:30:
    target: öğlen saat on iki buçuğa kadar
    english: until 12:30 pm
  12:45:
    target: öğlen saat on iki kırk beşe kadar
    english: until 12:45 pm
  13:00:
    target: öğleden sonra saat bire kadar
    english: until 1 pm
  13:15:
    target: öğleden sonra saat bir on beşe kadar
    english: until 1:15 pm
  13:30:
    target: öğleden sonra saat bir buçuğa kadar
    english: until 1:30 pm
  13:45:
    target: öğleden sonra saat bir kırk beşe kadar
    english: until 1:45 pm
  14:00:
    target: öğleden sonra saat ikiye kadar
    english: until 2 pm
  14:15:
    target: öğleden sonra saat iki on beşe kadar
    english: until 2:15 pm
  14:30:
    target: öğleden sonra saat iki buçuğa kadar
    english: until 2:30 pm
  14:45:
    target: öğleden sonra saat iki kırk beşe kadar
    english: until 2:45 pm
  15:00:
    target: öğleden sonra saat üçe kadar
    english: until 3 pm
  15:15:
    target: öğleden sonra saat üç on beşe kadar
    english: until 3:15 pm
  15:30:
    target: öğleden sonra saat üç buçuğa kadar
    english: until 3:30 pm
  15:45:
    target: öğleden sonra saat üç kırk beşe kadar
    english: until 3:45 pm
  16:00:
    target: öğleden sonra saat dörde kadar
    english: until 4 pm
  16:15:
    target: öğleden sonra saat dört on beşe kadar
    english: until 4:15 pm
  16:30:
    target: öğleden sonra saat dört buçuğa kadar
    english: until 4:30 pm
  16:45:
    target: öğleden sonra saat dört kırk beşe kadar
    english: until 4:45 pm
  17:00:
    target: akşam saat beşe kadar
    english: until 5 pm
  17:15:
    target: akşam saat beş on beşe kadar
    english: until 5:15 pm
  17:30:
    target: akşam saat beş buçuğa kadar
    english: until 5:30 pm
  17:45:
    target: akşam saat beş kırk beşe kadar
    english: until 5:45 pm
  18:00:
    target: akşam saat altıya kadar
    english: until 6 pm
  18:15:
    target: akşam saat altı on beşe kadar
    english: until 6:15 pm
  18:30:
    target: akşam saat altı buçuğa kadar
    english: until 6:30 pm
  18:45:
    target: akşam saat altı kırk beşe kadar
    english: until 6:45 pm
  19:00:
    target: akşam saat yediye kadar
    english: until 7 pm
  19:15:
    target: akşam saat yedi on beşe kadar
    english: until 7:15 pm
  19:30:
    target: akşam saat yedi buçuğa kadar
    english: until 7:30 pm
  19:45:
    target: akşam saat yedi kırk beşe kadar
    english: until 7:45 pm
  20:00:
    target: akşam saat sekize kadar
    english: until 8 pm
  20:15:
    target: akşam saat sekiz on beşe kadar
    english: until 8:15 pm
  20:30:
    target: akşam saat sekiz buçuğa kadar
    english: until 8:30 pm
  20:45:
    target: akşam saat sekiz kırk beşe kadar
    english: until 8:45 pm
  21:00:
    target: akşam saat dokuza kadar
    english: until 9 pm
  21:15:
    target: akşam saat dokuz on beşe kadar
    english: until 9:15 pm
  21:30:
    target: akşam saat dokuz buçuğa kadar
    english: until 9:30 pm
  21:45:
    target: akşam saat dokuz kırk beşe kadar
    english: until 9:45 pm
  22:00:
    target: gece saat ona kadar
    english: until 10 pm
  22:15:
    target: gece saat on on beşe kadar
    english: until 10:15 pm
  22:30:
    target: gece saat on buçuğa kadar
    english: until 10:30 pm
  22:45:
    target: gece saat on kırk beşe kadar
    english: until 10:45 pm
  23:00:
    target: gece saat on bire kadar
    english: until 11 pm
  23:15:
    target: gece saat on bir on beşe kadar
    english: until 11:15 pm
  23:30:
    target: gece saat on bir buçuğa kadar
    english: until 11:30 pm
  23:45:
    target: gece saat on bir kırk beşe kadar
    english: until 11:45 pm
