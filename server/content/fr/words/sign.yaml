Doors and buildings:
  entree:
    target: entrée
    pronunciation: ahn-tray
    english: entrance
  sortie:
    target: sortie
    pronunciation: sor-tee
    english: exit
  sortie_de_secours:
    target: sortie de secours
    pronunciation: sor-tee duh suh-koor
    english: emergency exit
  poussez:
    target: poussez
    pronunciation: poo-say
    english: push
  tirez:
    target: tirez
    pronunciation: tee-ray
    english: pull
  entree_libre:
    target: entrée libre
    pronunciation: ahn-tray leebr
    english: free entry
    description: On a shop, it means that you are welcome to browse.
  entree_interdite:
    target: entrée interdite
    pronunciation: ahn-tray an-tehr-deet
    english: no entry
  defense_d_entrer:
    target: défense d’entrer
    pronunciation: day-fahns dahn-tray
    english: keep out
  prive:
    target: privé
    pronunciation: pree-vay
    english: private
  reserve_au_personnel:
    target: réservé au personnel
    pronunciation: ray-zehr-vay oh pehr-soh-nehl
    english: staff only
  sonnez:
    target: sonnez
    pronunciation: soh-nay
    english: ring the bell
  accueil:
    target: accueil
    pronunciation: ah-kuhy
    english: reception
  caisse:
    target: caisse
    pronunciation: kehs
    english: till
  ascenseur:
    target: ascenseur
    pronunciation: ah-sahn-suhr
    english: lift
  escalier:
    target: escalier
    pronunciation: ehs-kah-lyay
    english: stairs
  rez_de_chaussee:
    target: rez-de-chaussée
    pronunciation: rayd-shoh-say
    english: ground floor
    description: In a lift it is RC, RDC or 0.
  sous_sol:
    target: sous-sol
    pronunciation: soo-sol
    english: basement
  toilettes:
    target: toilettes
    pronunciation: twah-leht
    english: toilets
  hommes:
    target: hommes
    pronunciation: om
    english: men
    description: Sometimes just H.
  femmes:
    target: femmes
    pronunciation: fahm
    english: women
    description: Sometimes just F.
  messieurs:
    target: messieurs
    pronunciation: may-syuh
    english: gentlemen
  dames:
    target: dames
    pronunciation: dahm
    english: ladies
  libre:
    target: libre
    pronunciation: leebr
    english: vacant
  occupe:
    target: occupé
    pronunciation: oh-kew-pay
    english: engaged
  vestiaire:
    target: vestiaire
    pronunciation: vehs-tyehr
    english: cloakroom
  chambres_d_hotes:
    target: chambres d’hôtes
    pronunciation: shahnbr doht
    english: bed and breakfast
  complet:
    target: complet
    pronunciation: kohn-pleh
    english: full
    description: No rooms, seats or spaces are left.
  a_louer:
    target: à louer
    pronunciation: ah loo-ay
    english: to let or for hire
  taxe_de_sejour:
    target: taxe de séjour
    pronunciation: tahks duh say-zhoor
    english: tourist tax
    description: A local charge per person per night, often paid on top of the room price.
  bagagerie:
    target: bagagerie
    pronunciation: bah-gahzh-ree
    english: luggage room
  ne_pas_deranger:
    target: ne pas déranger
    pronunciation: nuh pah day-rahn-zhay
    english: do not disturb
Opening hours and shops:
  ouvert:
    target: ouvert
    pronunciation: oo-vehr
    english: open
  ferme:
    target: fermé
    pronunciation: fehr-may
    english: closed
  horaires_d_ouverture:
    target: horaires d’ouverture
    pronunciation: oh-rehr doo-vehr-tewr
    english: opening hours
  fermeture_annuelle:
    target: fermeture annuelle
    pronunciation: fehr-muh-tewr ah-new-ehl
    english: closed for the holidays
    description: This can last several weeks, often in August.
  fermeture_exceptionnelle:
    target: fermeture exceptionnelle
    pronunciation: fehr-muh-tewr ehk-sehp-syoh-nehl
    english: closed at a time when it is usually open
  jours_feries:
    target: jours fériés
    pronunciation: zhoor fay-ryay
    english: public holidays
  tous_les_jours:
    target: tous les jours
    pronunciation: too lay zhoor
    english: every day
    description: Often shortened to TLJ or 7j/7.
  sauf:
    target: sauf
    pronunciation: sohf
    english: except
  service_continu:
    target: service continu
    pronunciation: sehr-vees kohn-tee-new
    english: meals served all day
  sur_rendez_vous:
    target: sur rendez-vous
    pronunciation: sewr rahn-day voo
    english: by appointment
  soldes:
    target: soldes
    pronunciation: sold
    english: sale
  gratuit:
    target: gratuit
    pronunciation: grah-twee
    english: free of charge
  a_emporter:
    target: à emporter
    pronunciation: ah ahn-por-tay
    english: takeaway
  especes_uniquement:
    target: espèces uniquement
    pronunciation: ehs-pehs ew-neek-mahn
    english: cash only
  service_compris:
    target: service compris
    pronunciation: sehr-vees kohn-pree
    english: service included
  tabac:
    target: tabac
    pronunciation: tah-bah
    english: tobacconist
    description: It often sells stamps and bus tickets too.
Stations and airports:
  departs:
    target: départs
    pronunciation: day-pahr
    english: departures
  arrivees:
    target: arrivées
    pronunciation: ah-ree-vay
    english: arrivals
  voie:
    target: voie
    pronunciation: vwah
    english: platform
    description: The numbered track that your train leaves from.
  quai:
    target: quai
    pronunciation: keh
    english: platform or quay
  acces_aux_trains:
    target: accès aux trains
    pronunciation: ahk-seh oh tran
    english: to the trains
  correspondance:
    target: correspondance
    pronunciation: koh-rehs-pohn-dahns
    english: connection
    description: Follow it to change lines.
  guichet:
    target: guichet
    pronunciation: gee-sheh
    english: ticket desk
  billetterie:
    target: billetterie
    pronunciation: bee-yeh-tree
    english: ticket office
  a_l_heure:
    target: à l’heure
    pronunciation: ah luhr
    english: on time
  retard:
    target: retard
    pronunciation: ruh-tahr
    english: delay
  supprime:
    target: supprimé
    pronunciation: sew-pree-may
    english: cancelled
  greve:
    target: grève
    pronunciation: grehv
    english: strike
  travaux:
    target: travaux
    pronunciation: trah-voh
    english: engineering or road works
  arret_demande:
    target: arrêt demandé
    pronunciation: ah-reh duh-mahn-day
    english: stop requested
  arret_sur_demande:
    target: arrêt sur demande
    pronunciation: ah-reh sewr duh-mahnd
    english: request stop
    description: Press the button, or signal to the driver.
  arret_non_desservi:
    target: arrêt non desservi
    pronunciation: ah-reh nohn deh-sehr-vee
    english: stop not in use
    description: Look for a notice showing the nearest stop.
  ne_prend_pas_de_voyageurs:
    target: ne prend pas de voyageurs
    pronunciation: nuh prahn pah duh vwah-yah-zhuhr
    english: not in service
  gare_routiere:
    target: gare routière
    pronunciation: gahr roo-tyehr
    english: bus station
  consigne:
    target: consigne
    pronunciation: kohn-seeny
    english: left luggage
  objets_trouves:
    target: objets trouvés
    pronunciation: ob-zheh troo-vay
    english: lost property
  enregistrement:
    target: enregistrement
    pronunciation: ahn-ruh-zhees-truh-mahn
    english: check-in
  embarquement:
    target: embarquement
    pronunciation: ahn-bahr-kuh-mahn
    english: boarding
  livraison_des_bagages:
    target: livraison des bagages
    pronunciation: lee-vreh-zohn day bah-gahzh
    english: baggage reclaim
  douane:
    target: douane
    pronunciation: dwahnn
    english: customs
  navette:
    target: navette
    pronunciation: nah-veht
    english: shuttle
  places_prioritaires:
    target: places prioritaires
    pronunciation: plahs pree-yoh-ree-tehr
    english: priority seats
  car_de_substitution:
    target: car de substitution
    pronunciation: kahr duh sewp-stee-tew-syohn
    english: replacement bus
    description: A coach runs instead of the train. It usually leaves from outside the station.
  bus_de_remplacement:
    target: bus de remplacement
    pronunciation: bews duh rahn-plahs-mahn
    english: replacement bus
    description: A bus runs instead of the train, tram or metro. Follow the signs to its stop.
  composition_du_train:
    target: composition du train
    pronunciation: kohn-poh-zee-syohn dew tran
    english: order of the carriages
    description: The diagram shows which lettered marker on the platform your carriage stops at.
  composition_modifiee:
    target: composition modifiée
    pronunciation: kohn-poh-zee-syohn moh-dee-fyay
    english: carriage order changed
    description: Check the platform screen for where your carriage will stop.
  repere:
    target: repère
    pronunciation: ruh-pehr
    english: platform marker
    description: A letter on the platform that shows where to wait for your carriage.
  consigne_automatique:
    target: consigne automatique
    pronunciation: kohn-seeny oh-toh-mah-teek
    english: luggage lockers
Roads:
  cedez_le_passage:
    target: cédez le passage
    pronunciation: say-day luh pah-sahzh
    english: give way
  vous_n_avez_pas_la_priorite:
    target: vous n’avez pas la priorité
    pronunciation: voo nah-vay pah lah pree-yoh-ree-tay
    english: you do not have right of way
    description: Give way to traffic already on the roundabout.
  priorite_a_droite:
    target: priorité à droite
    pronunciation: pree-yoh-ree-tay ah drwaht
    english: priority to the right
    description: Give way to traffic joining from the right, even from small roads.
  sens_unique:
    target: sens unique
    pronunciation: sahns ew-neek
    english: one way
  sens_interdit:
    target: sens interdit
    pronunciation: sahns an-tehr-dee
    english: no entry for vehicles
  route_barree:
    target: route barrée
    pronunciation: root bah-ray
    english: road closed
  deviation:
    target: déviation
    pronunciation: day-vyah-syohn
    english: diversion
  ralentir:
    target: ralentir
    pronunciation: rah-lahn-teer
    english: slow down
  rappel:
    target: rappel
    pronunciation: rah-pehl
    english: reminder
    description: The limit shown still applies.
  toutes_directions:
    target: toutes directions
    pronunciation: toot dee-rehk-syohn
    english: all routes
    description: Follow it to get through or out of town.
  autres_directions:
    target: autres directions
    pronunciation: ohtr dee-rehk-syohn
    english: other routes
    description: Follow it if your destination is not on the other sign.
  peage:
    countryCodes: [FR]
    target: péage
    pronunciation: pay-ahzh
    english: toll
    description: Avoid lanes marked only with an orange t, which need a tag.
  flux_libre:
    countryCodes: [FR]
    target: flux libre
    pronunciation: flew leebr
    english: barrier-free toll
    description: Cameras read your plate, and you must pay online soon afterwards.
  aire_de_repos:
    target: aire de repos
    pronunciation: ehr duh ruh-poh
    english: rest area
  stationnement_interdit:
    target: stationnement interdit
    pronunciation: stah-syon-mahn an-tehr-dee
    english: no parking
  stationnement_genant:
    target: stationnement gênant
    pronunciation: stah-syon-mahn zheh-nahn
    english: no parking, tow-away zone
  payant:
    target: payant
    pronunciation: pay-yahn
    english: pay to park
    description: Buy a ticket at the meter.
  horodateur:
    target: horodateur
    pronunciation: oh-roh-dah-tuhr
    english: parking meter
  zone_bleue:
    target: zone bleue
    pronunciation: zohnn bluh
    english: disc parking zone
    description: Display a parking disc set to your arrival time.
  sortie_de_vehicules:
    target: sortie de véhicules
    pronunciation: sor-tee duh vay-ee-kewl
    english: vehicle exit
    description: Do not park in front of it.
  sauf_riverains:
    target: sauf riverains
    pronunciation: sohf reev-ran
    english: residents only
  zone_pietonne:
    target: zone piétonne
    pronunciation: zohnn pyay-ton
    english: pedestrian zone
  piste_cyclable:
    target: piste cyclable
    pronunciation: peest see-klahbl
    english: cycle path
  impasse:
    target: impasse
    pronunciation: an-pahs
    english: dead end
  verglas:
    target: verglas
    pronunciation: vehr-glah
    english: black ice
  col_ferme:
    target: col fermé
    pronunciation: kol fehr-may
    english: mountain pass closed
  equipements_speciaux_obligatoires:
    target: équipements spéciaux obligatoires
    pronunciation: ay-keep-mahn spay-syoh oh-blee-gah-twahr
    english: winter tyres or chains required
  sans_plomb:
    target: sans plomb
    pronunciation: sahn plohn
    english: unleaded petrol
  gazole:
    target: gazole
    pronunciation: gah-zol
    english: diesel
    description: Also written gasoil. It is not petrol.
Machines:
  en_panne:
    target: en panne
    pronunciation: ahn pahnn
    english: out of order
  hors_service:
    target: hors service
    pronunciation: or sehr-vees
    english: not in service
  inserez_votre_carte:
    target: insérez votre carte
    pronunciation: an-say-ray votr kahrt
    english: insert your card
  saisissez_votre_code:
    target: saisissez votre code
    pronunciation: seh-zee-say votr kod
    english: enter your PIN
  retirez_votre_carte:
    target: retirez votre carte
    pronunciation: ruh-tee-ray votr kahrt
    english: remove your card
  sans_contact:
    target: sans contact
    pronunciation: sahn kohn-tahkt
    english: contactless
  valider:
    target: valider
    pronunciation: vah-lee-day
    english: confirm
    description: On a bus or at a gate, it means touch in or stamp your ticket.
  annuler:
    target: annuler
    pronunciation: ah-new-lay
    english: cancel
  veuillez_patienter:
    target: veuillez patienter
    pronunciation: vuh-yay pah-syahn-tay
    english: please wait
  paiement_refuse:
    target: paiement refusé
    pronunciation: peh-mahn ruh-few-zay
    english: payment declined
  faites_l_appoint:
    target: faites l’appoint
    pronunciation: feht lah-pwan
    english: exact money only
  retrait:
    target: retrait
    pronunciation: ruh-treh
    english: cash withdrawal
  chaud:
    target: chaud
    pronunciation: shoh
    english: hot
    description: A tap marked C is the hot one.
  froid:
    target: froid
    pronunciation: frwah
    english: cold
    description: A tap marked F is the cold one.
  marche:
    target: marche
    pronunciation: mahrsh
    english: on
  arret:
    target: arrêt
    pronunciation: ah-reh
    english: off or stop
Warnings:
  attention_a_la_marche:
    target: attention à la marche
    pronunciation: ah-tahn-syohn ah lah mahrsh
    english: mind the step
  danger_de_mort:
    target: danger de mort
    pronunciation: dahn-zhay duh mor
    english: danger of death
  defense_de_fumer:
    target: défense de fumer
    pronunciation: day-fahns duh few-may
    english: no smoking
  ne_pas_toucher:
    target: ne pas toucher
    pronunciation: nuh pah too-shay
    english: do not touch
  sol_glissant:
    target: sol glissant
    pronunciation: sol glee-sahn
    english: slippery floor
  eau_potable:
    target: eau potable
    pronunciation: oh poh-tahbl
    english: drinking water
  eau_non_potable:
    target: eau non potable
    pronunciation: oh nohn poh-tahbl
    english: not drinking water
  baignade_interdite:
    target: baignade interdite
    pronunciation: beh-nyahd an-tehr-deet
    english: no swimming
  baignade_non_surveillee:
    target: baignade non surveillée
    pronunciation: beh-nyahd nohn sewr-vay-yay
    english: no lifeguard
  pelouse_interdite:
    target: pelouse interdite
    pronunciation: puh-looz an-tehr-deet
    english: keep off the grass
  propriete_privee:
    target: propriété privée
    pronunciation: proh-pree-yay-tay pree-vay
    english: private property
  chien_mechant:
    target: chien méchant
    pronunciation: shyan may-shahn
    english: beware of the dog
  chasse_en_cours:
    target: chasse en cours
    pronunciation: shahs ahn koor
    english: hunt in progress
    description: Guns are in use, so choose another path.
  risque_d_avalanche:
    target: risque d’avalanche
    pronunciation: reesk dah-vah-lahnsh
    english: avalanche risk
  chutes_de_pierres:
    target: chutes de pierres
    pronunciation: shewt duh pyehr
    english: falling rocks
  feux_interdits:
    target: feux interdits
    pronunciation: fuh an-tehr-dee
    english: no fires
  point_de_rassemblement:
    target: point de rassemblement
    pronunciation: pwan duh rah-sahn-bluh-mahn
    english: assembly point
  urgences:
    target: urgences
    pronunciation: ewr-zhahns
    english: emergency department
  pharmacie_de_garde:
    target: pharmacie de garde
    pronunciation: fahr-mah-see duh gahrd
    english: duty pharmacy
    description: The one that opens at night and on Sundays.
  defibrillateur:
    target: défibrillateur
    pronunciation: day-fee-bree-lah-tuhr
    english: defibrillator
    description: Often marked DAE.
Food and medicine labels:
  a_consommer_jusqu_au:
    target: à consommer jusqu’au
    pronunciation: ah kohn-soh-may zhews-koh
    english: use by
    description: Do not eat it after this date.
  a_consommer_de_preference_avant:
    target: à consommer de préférence avant
    pronunciation: ah kohn-soh-may duh pray-fay-rahns ah-vahn
    english: best before
  peut_contenir_des_traces_de:
    target: peut contenir des traces de
    pronunciation: puh kohn-tuh-neer day trahs duh
    english: may contain traces of
  fruits_a_coque:
    target: fruits à coque
    pronunciation: frwee ah kok
    english: tree nuts
  arachide:
    target: arachide
    pronunciation: ah-rah-sheed
    english: peanut
  sans_gluten:
    target: sans gluten
    pronunciation: sahn glew-tehn
    english: gluten-free
  au_lait_cru:
    target: au lait cru
    pronunciation: oh leh krew
    english: made with raw milk
  lait_entier:
    target: lait entier
    pronunciation: leh ahn-tyay
    english: whole milk
  demi_ecreme:
    target: demi-écrémé
    pronunciation: duh-mee ay-kray-may
    english: semi-skimmed
  a_conserver_au_frais:
    target: à conserver au frais
    pronunciation: ah kohn-sehr-vay oh freh
    english: keep refrigerated
  surgele:
    target: surgelé
    pronunciation: sewr-zhuh-lay
    english: frozen
  bio:
    target: bio
    pronunciation: byoh
    english: organic
  sur_ordonnance:
    target: sur ordonnance
    pronunciation: sewr or-doh-nahns
    english: prescription only
  posologie:
    target: posologie
    pronunciation: poh-zoh-loh-zhee
    english: dosage
  comprime:
    target: comprimé
    pronunciation: kohn-pree-may
    english: tablet
  gelule:
    target: gélule
    pronunciation: zhay-lewl
    english: capsule
  voie_orale:
    target: voie orale
    pronunciation: vwah oh-rahl
    english: to be taken by mouth
  usage_externe:
    target: usage externe
    pronunciation: ew-zahzh ehks-tehrn
    english: for external use
  ne_pas_avaler:
    target: ne pas avaler
    pronunciation: nuh pah ah-vah-lay
    english: do not swallow
  a_jeun:
    target: à jeun
    pronunciation: ah zhan
    english: on an empty stomach
  ne_pas_depasser_la_dose_prescrite:
    target: ne pas dépasser la dose prescrite
    pronunciation: nuh pah day-pah-say lah dohz prehs-kreet
    english: do not exceed the prescribed dose
  risque_de_somnolence:
    target: risque de somnolence
    pronunciation: reesk duh som-noh-lahns
    english: may cause drowsiness
    description: Do not drive if it affects you.
