label: Stamps
picker: stepper
default: '2'
items:
  '1':
    target: één postzegel voor een ansichtkaart
    english: one stamp for a postcard
  '2':
    target: twee postzegels voor ansichtkaarten
    english: two stamps for postcards
  '3':
    target: drie postzegels voor ansichtkaarten
    english: three stamps for postcards
  '4':
    target: vier postzegels voor ansichtkaarten
    english: four stamps for postcards
  '5':
    target: vijf postzegels voor ansichtkaarten
    english: five stamps for postcards
  '6':
    target: zes postzegels voor ansichtkaarten
    english: six stamps for postcards
  '7':
    target: zeven postzegels voor ansichtkaarten
    english: seven stamps for postcards
  '8':
    target: acht postzegels voor ansichtkaarten
    english: eight stamps for postcards
  '9':
    target: negen postzegels voor ansichtkaarten
    english: nine stamps for postcards
  '10':
    target: tien postzegels voor ansichtkaarten
    english: ten stamps for postcards
  '11':
    target: elf postzegels voor ansichtkaarten
    english: eleven stamps for postcards
  '12':
    target: twaalf postzegels voor ansichtkaarten
    english: twelve stamps for postcards
