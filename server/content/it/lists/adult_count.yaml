label: Adults
picker: stepper
default: '2'
items:
  '1':
    target: un adulto
    english: one adult
  '2':
    target: due adulti
    english: two adults
  '3':
    target: tre adulti
    english: three adults
  '4':
    target: quattro adulti
    english: four adults
  '5':
    target: cinque adulti
    english: five adults
  '6':
    target: sei adulti
    english: six adults
  '7':
    target: sette adulti
    english: seven adults
  '8':
    target: otto adulti
    english: eight adults
  '9':
    target: nove adulti
    english: nine adults
  '10':
    target: dieci adulti
    english: ten adults
  '11':
    target: undici adulti
    english: eleven adults
  '12':
    target: dodici adulti
    english: twelve adults
