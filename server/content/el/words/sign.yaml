Doors and buildings:
  eisodos:
    target: είσοδος
    english: entrance
  exodos:
    target: έξοδος
    english: exit
  exodos_kindynou:
    target: έξοδος κινδύνου
    english: emergency exit
  othisate:
    target: ωθήσατε
    english: push
  elxate:
    target: έλξατε
    english: pull
  toualetes:
    target: τουαλέτες
    english: toilets
  andron:
    target: ανδρών
    english: men
  gynaikon:
    target: γυναικών
    english: women
  amea:
    target: ΑμεΑ
    english: disabled people
    description: Marks accessible toilets, entrances and parking.
  kateilimmeno:
    target: κατειλημμένο
    english: occupied
  anelkystiras:
    target: ανελκυστήρας
    english: lift
  isogeio:
    target: ισόγειο
    english: ground floor
    description: Often shortened to ΙΣ in a lift.
  ypogeio:
    target: υπόγειο
    english: basement
  orofos:
    target: όροφος
    english: floor
  ypodochi:
    target: υποδοχή
    english: reception
  plirofories:
    target: πληροφορίες
    english: information
  tameio:
    target: ταμείο
    english: till or ticket desk
  idiotikos_choros:
    target: ιδιωτικός χώρος
    english: private property
  mono_gia_to_prosopiko:
    target: μόνο για το προσωπικό
    english: staff only
  enoikiazomena_domatia:
    target: ενοικιαζόμενα δωμάτια
    english: rooms to let
  mi_richnete_chartia_sti_lekani:
    target: μη ρίχνετε χαρτιά στη λεκάνη
    english: do not flush paper
    description: Put it in the bin.
  thermosifonas:
    target: θερμοσίφωνας
    english: water heater
    description: Switch it off before you shower.
  telos_anthektikotitas:
    target: τέλος ανθεκτικότητας στην κλιματική κρίση
    english: tourist tax
    description: The climate resilience levy, charged per room per night and usually paid at the property.
  foros_diamonis:
    target: φόρος διαμονής
    english: accommodation tax
    description: The older name of the tourist tax, still seen on bills.
  min_enochleite:
    target: μην ενοχλείτε
    english: do not disturb
Opening hours and shops:
  anoichta:
    target: ανοιχτά
    english: open
  kleista:
    target: κλειστά
    english: closed
  orario_leitourgias:
    target: ωράριο λειτουργίας
    english: opening hours
  kathimerina:
    target: καθημερινά
    english: daily
    description: Sometimes means Monday to Friday only.
  kathimerines:
    target: καθημερινές
    english: weekdays
  savvatokyriako:
    target: Σαββατοκύριακο
    english: weekend
  kyriakes_kai_argies:
    target: Κυριακές και αργίες
    english: Sundays and public holidays
  epistrefo_amesos:
    target: επιστρέφω αμέσως
    english: back soon
  apergia:
    target: απεργία
    english: strike
  stasi_ergasias:
    target: στάση εργασίας
    english: work stoppage
    description: A strike for part of the day.
  eleytheri_eisodos:
    target: ελεύθερη είσοδος
    english: free entry
  ekptoseis:
    target: εκπτώσεις
    english: sale
  prosfora:
    target: προσφορά
    english: special offer
  mono_metrita:
    target: μόνο μετρητά
    english: cash only
  farmakeio:
    target: φαρμακείο
    english: pharmacy
  efimereyonta_farmakeia:
    target: εφημερεύοντα φαρμακεία
    english: duty pharmacies
    description: Lists those open out of hours.
  nosokomeio:
    target: νοσοκομείο
    english: hospital
  epeigonta:
    target: επείγοντα
    english: accident and emergency
  kentro_ygeias:
    target: κέντρο υγείας
    english: health centre
  astynomia:
    target: αστυνομία
    english: police
  limenarcheio:
    target: λιμεναρχείο
    english: port authority
    description: Ask here whether boats are sailing.
  tachydromeio:
    target: ταχυδρομείο
    english: post office
  trapeza:
    target: τράπεζα
    english: bank
  artopoieio:
    target: αρτοποιείο
    english: bakery
  zacharoplasteio:
    target: ζαχαροπλαστείο
    english: cake shop
  kreopoleio:
    target: κρεοπωλείο
    english: butcher
  psitopoleio:
    target: ψητοπωλείο
    english: grill house
Stations and ports:
  afixeis:
    target: αφίξεις
    english: arrivals
  anachoriseis:
    target: αναχωρήσεις
    english: departures
  ekdotiria:
    target: εκδοτήρια
    english: ticket office
  dromologia:
    target: δρομολόγια
    english: timetable
  apovathra:
    target: αποβάθρα
    english: platform
  pyli:
    target: πύλη
    english: gate
  stasi:
    target: στάση
    english: bus stop
    description: Raise your hand to stop the bus.
  ktel:
    target: ΚΤΕΛ
    english: regional buses
  proastiakos:
    target: προαστιακός
    english: suburban railway
  pros:
    target: προς
    english: towards
  kathysterisi:
    target: καθυστέρηση
    english: delay
  akyrothike:
    target: ακυρώθηκε
    english: cancelled
  epivivasi:
    target: επιβίβαση
    english: boarding
  elegchos_diavatirion:
    target: έλεγχος διαβατηρίων
    english: passport control
  paralavi_aposkeyon:
    target: παραλαβή αποσκευών
    english: baggage reclaim
  teloneio:
    target: τελωνείο
    english: customs
  apolesthenta:
    target: απολεσθέντα
    english: lost property
  epikyroste_to_eisitirio:
    target: επικυρώστε το εισιτήριο
    english: validate your ticket
    description: Do it before you travel, or you may be fined.
  apagoreytiko_apoplou:
    target: απαγορευτικό απόπλου
    english: sailing ban
    description: Boats are held in port by the weather.
  stathmos_sygkentrosis:
    target: σταθμός συγκέντρωσης
    english: muster station
    description: Go here if the ship’s alarm sounds.
  sosivia:
    target: σωσίβια
    english: life jackets
  limani:
    target: λιμάνι
    english: port
  aerodromio:
    target: αεροδρόμιο
    english: airport
  antikatastasi_me_leoforeio:
    target: αντικατάσταση με λεωφορείο
    english: replacement bus
    description: A coach runs instead of the train, so ask where it leaves from.
  thyrides_aposkeyon:
    target: θυρίδες αποσκευών
    english: luggage lockers
  fylaxi_aposkeyon:
    target: φύλαξη αποσκευών
    english: left luggage
  vagoni:
    target: βαγόνι
    english: carriage
  metepivivasi:
    target: μετεπιβίβαση
    english: change of train or bus
Roads:
  kentro:
    target: κέντρο
    english: town centre
  odos:
    target: οδός
    english: street
  leoforos:
    target: λεωφόρος
    english: avenue
  plateia:
    target: πλατεία
    english: square
  diodia:
    target: διόδια
    english: toll
  monodromos:
    target: μονόδρομος
    english: one-way street
  adiexodo:
    target: αδιέξοδο
    english: dead end
  pezodromos:
    target: πεζόδρομος
    english: pedestrian street
  parakampsi:
    target: παράκαμψη
    english: diversion
  erga:
    target: έργα
    english: roadworks
  arga:
    target: αργά
    english: slow
  epikindyni_strofi:
    target: επικίνδυνη στροφή
    english: dangerous bend
  katolisthiseis:
    target: κατολισθήσεις
    english: landslides
    description: Watch for rocks on the road.
  apagoreyetai_i_stathmeysi:
    target: απαγορεύεται η στάθμευση
    english: no parking
  elegchomeni_stathmeysi:
    target: ελεγχόμενη στάθμευση
    english: controlled parking
    description: Pay, or you may be fined.
  mono_gia_katoikous:
    target: μόνο για κατοίκους
    english: residents only
  leoforeiolorida:
    target: λεωφορειολωρίδα
    english: bus lane
  daktylios:
    target: δακτύλιος
    english: restricted traffic zone
    description: In central Athens; ask whether your car may enter.
  amolyvdi:
    target: αμόλυβδη
    english: unleaded petrol
  petrelaio_kinisis:
    target: πετρέλαιο κίνησης
    english: diesel
  ygraerio:
    target: υγραέριο
    english: LPG
Warnings:
  prosochi:
    target: προσοχή
    english: caution
  kindynos:
    target: κίνδυνος
    english: danger
  apagoreyetai_i_eisodos:
    target: απαγορεύεται η είσοδος
    english: no entry
  apagoreyetai_to_kapnisma:
    target: απαγορεύεται το κάπνισμα
    english: no smoking
  apagoreyetai_i_fotografisi:
    target: απαγορεύεται η φωτογράφιση
    english: no photography
    description: Strictly enforced near military sites.
  apagoreyetai_i_kolymvisi:
    target: απαγορεύεται η κολύμβηση
    english: no swimming
  apagoreyetai_i_kataskinosi:
    target: απαγορεύεται η κατασκήνωση
    english: no camping
  min_aggizete:
    target: μην αγγίζετε
    english: do not touch
  kindynos_pyrkagias:
    target: κίνδυνος πυρκαγιάς
    english: fire risk
    description: Light no flame of any kind.
  prosochi_skylos:
    target: προσοχή σκύλος
    english: beware of the dog
  olisthiro_dapedo:
    target: ολισθηρό δάπεδο
    english: slippery floor
  ypsili_tasi:
    target: υψηλή τάση
    english: high voltage
  posimo_nero:
    target: πόσιμο νερό
    english: drinking water
  mi_posimo_nero:
    target: μη πόσιμο νερό
    english: not drinking water
  pyrosvestiras:
    target: πυροσβεστήρας
    english: fire extinguisher
  apinidotis:
    target: απινιδωτής
    english: defibrillator
  choros_katafygis:
    target: χώρος καταφυγής
    english: assembly area
    description: Open ground to go to after an earthquake.
  nayagosostis:
    target: ναυαγοσώστης
    english: lifeguard
  archaiologikos_choros:
    target: αρχαιολογικός χώρος
    english: archaeological site
  iera_moni:
    target: ιερά μονή
    english: monastery
    description: Cover your shoulders and knees.
Machines:
  ektos_leitourgias:
    target: εκτός λειτουργίας
    english: out of order
  eisagete_tin_karta:
    target: εισάγετε την κάρτα
    english: insert your card
  analipsi:
    target: ανάληψη
    english: cash withdrawal
  ypoloipo:
    target: υπόλοιπο
    english: balance
  akyrosi:
    target: ακύρωση
    english: cancel
  epivevaiosi:
    target: επιβεβαίωση
    english: confirm
  apodeixi:
    target: απόδειξη
    english: receipt
  den_dinei_resta:
    target: δεν δίνει ρέστα
    english: no change given
  zesto:
    target: ζεστό
    english: hot
  kryo:
    target: κρύο
    english: cold
  anakyklosi:
    target: ανακύκλωση
    english: recycling
Food and medicine labels:
  systatika:
    target: συστατικά
    english: ingredients
  periechei:
    target: περιέχει
    english: contains
  mporei_na_periechei_ichni:
    target: μπορεί να περιέχει ίχνη
    english: may contain traces
  allergiogona:
    target: αλλεργιογόνα
    english: allergens
  choris_glouteni:
    target: χωρίς γλουτένη
    english: gluten-free
  choris_laktozi:
    target: χωρίς λακτόζη
    english: lactose-free
    description: It can still contain milk protein.
  choris_zachari:
    target: χωρίς ζάχαρη
    english: sugar-free
  analosi_eos:
    target: ανάλωση έως
    english: use by
  analosi_kata_protimisi_prin_apo:
    target: ανάλωση κατά προτίμηση πριν από
    english: best before
  imerominia_lixis:
    target: ημερομηνία λήξης
    english: expiry date
  diatireitai_sto_psygeio:
    target: διατηρείται στο ψυγείο
    english: keep refrigerated
  viologiko:
    target: βιολογικό
    english: organic
  dosologia:
    target: δοσολογία
    english: dosage
  diskia:
    target: δισκία
    english: tablets
  anavrazonta_diskia:
    target: αναβράζοντα δισκία
    english: effervescent tablets
    description: Dissolve them in water.
  ypotheta:
    target: υπόθετα
    english: suppositories
    description: Do not swallow them.
  posimo_dialyma:
    target: πόσιμο διάλυμα
    english: oral solution
  ofthalmikes_stagones:
    target: οφθαλμικές σταγόνες
    english: eye drops
  mono_gia_exoteriki_chrisi:
    target: μόνο για εξωτερική χρήση
    english: for external use only
    description: Do not swallow it.
  prin_apo_to_fagito:
    target: πριν από το φαγητό
    english: before food
  meta_to_fagito:
    target: μετά το φαγητό
    english: after food
  prokalei_ypnilia:
    target: προκαλεί υπνηλία
    english: causes drowsiness
    description: Do not drive.
  makria_apo_paidia:
    target: μακριά από παιδιά
    english: keep away from children
