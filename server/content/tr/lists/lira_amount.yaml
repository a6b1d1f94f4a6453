label: Amount
picker: stepper
default: '200'
items:
  '10':
    target: on lira
    english: 10 lira
  '20':
    target: yirmi lira
    english: 20 lira
  '30':
    target: otuz lira
    english: 30 lira
  '40':
    target: kırk lira
    english: 40 lira
  '50':
    target: elli lira
    english: 50 lira
  '75':
    target: yetmiş beş lira
    english: 75 lira
  '100':
    target: yüz lira
    english: 100 lira
  '150':
    target: yüz elli lira
    english: 150 lira
  '200':
    target: iki yüz lira
    english: 200 lira
  '250':
    target: iki yüz elli lira
    english: 250 lira
  '300':
    target: üç yüz lira
    english: 300 lira
  '350':
    target: üç yüz elli lira
    english: 350 lira
  '400':
    target: dört yüz lira
    english: 400 lira
  '450':
    target: dört yüz elli lira
    english: 450 lira
  '500':
    target: beş yüz lira
    english: 500 lira
  '550':
    target: beş yüz elli lira
    english: 550 lira
  '600':
    target: altı yüz lira
    english: 600 lira
  '650':
    target: altı yüz elli lira
    english: 650 lira
  '700':
    target: yedi yüz lira
    english: 700 lira
  '750':
    target: yedi yüz elli lira
    english: 750 lira
  '800':
    target: sekiz yüz lira
    english: 800 lira
  '850':
    target: sekiz yüz elli lira
    english: 850 lira
  '900':
    target: dokuz yüz lira
    english: 900 lira
  '950':
    target: dokuz yüz elli lira
    english: 950 lira
  '1000':
    target: bin lira
    english: 1,000 lira
  '1250':
    target: bin iki yüz elli lira
    english: 1,250 lira
  '1500':
    target: bin beş yüz lira
    english: 1,500 lira
  '2000':
    target: iki bin lira
    english: 2,000 lira
  '2500':
    target: iki bin beş yüz lira
    english: 2,500 lira
  '3000':
    target: üç bin lira
    english: 3,000 lira
  '4000':
    target: dört bin lira
    english: 4,000 lira
  '5000':
    target: beş bin lira
    english: 5,000 lira
  '7500':
    target: yedi bin beş yüz lira
    english: 7,500 lira
  '10000':
    target: on bin lira
    english: 10,000 lira
  '15000':
    target: on beş bin lira
    english: 15,000 lira
  '20000':
    target: yirmi bin lira
    english: 20,000 lira
  '30000':
    target: otuz bin lira
    english: 30,000 lira
  '50000':
    target: elli bin lira
    english: 50,000 lira
  '100000':
    target: yüz bin lira
    english: 100,000 lira
