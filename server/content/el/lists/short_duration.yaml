label: How long
picker: choice
default: ten_minutes
items:
  five_minutes:
    label: Five minutes
    target: πέντε λεπτά
    english: five minutes
  ten_minutes:
    label: Ten minutes
    target: δέκα λεπτά
    english: ten minutes
  quarter_of_an_hour:
    label: Quarter of an hour
    target: ένα τέταρτο
    english: a quarter of an hour
  twenty_minutes:
    label: Twenty minutes
    target: είκοσι λεπτά
    english: twenty minutes
  half_an_hour:
    label: Half an hour
    target: μισή ώρα
    english: half an hour
  one_hour:
    label: One hour
    target: μία ώρα
    english: one hour
  two_hours:
    label: Two hours
    target: δύο ώρες
    english: two hours
  three_hours:
    label: Three hours
    target: τρεις ώρες
    english: three hours
