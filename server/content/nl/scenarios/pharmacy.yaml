note: >-
  Take a number, wait behind the line and say “Goedemiddag”. In the Netherlands a “drogist” sells everyday
  remedies and an “apotheek” fills prescriptions; in Belgium even paracetamol comes from the pharmacy. Doses
  in the replies are examples, so follow the label and the pharmacist.
sections:
  Arriving:
    how-help:
      speakerRole: staff
      target: Waarmee kan ik u helpen?
      english: How can I help you?
      responses:
        - target: Ik heb advies nodig.
          meaning: I need some advice.
        - target: Ik heb een recept.
          meaning: I have a prescription.
    speak-pharmacist:
      target: Kan ik de apotheker spreken?
      english: Can I speak to the pharmacist?
      responses:
        - target: Dat ben ik.
          meaning: That’s me.
        - target: Een ogenblik, ik haal haar.
          meaning: One moment, I’ll get her.
    talk-private:
      target: Kan ik u even onder vier ogen spreken?
      english: Could I speak to you in private?
      responses:
        - target: Komt u maar mee.
          meaning: Come with me.
        - target: Zodra de kamer vrij is.
          meaning: As soon as the room is free.
    which-pharmacy-open:
      target: Welke apotheek is vannacht open?
      english: Which pharmacy is open tonight?
      responses:
        - target: Die bij het ziekenhuis.
          meaning: The one at the hospital.
        - target: Op de deur staat welke apotheek dienst heeft.
          meaning: The duty pharmacy is listed on the door.
  Symptoms:
    something-headache:
      target: Heeft u iets tegen hoofdpijn?
      english: Do you have something for a headache?
      responses:
        - target: Begin met paracetamol.
          meaning: Start with paracetamol.
        - target: Heeft u al iets ingenomen?
          meaning: Have you taken anything yet?
    sore-throat:
      target: Ik heb keelpijn.
      english: I have a sore throat.
      responses:
        - target: Probeer deze zuigtabletten.
          meaning: Try these lozenges.
        - target: Kunt u goed slikken?
          meaning: Can you swallow properly?
    keep-coughing:
      target: Ik moet steeds hoesten.
      english: I keep coughing.
      responses:
        - target: Droog of met slijm?
          meaning: Dry or with phlegm?
        - target: Bent u ook benauwd?
          meaning: Are you short of breath too?
    nose-blocked:
      target: Mijn neus zit dicht.
      english: My nose is blocked.
      responses:
        - target: Deze neusspray helpt.
          meaning: This nasal spray helps.
        - target: Spoel met zout water.
          meaning: Rinse with salt water.
    child-fever:
      target: Mijn kind heeft koorts.
      english: My child has a fever.
      responses:
        - target: Hoe oud en hoe zwaar?
          meaning: What age and weight?
        - target: Bel bij een baby altijd de dokter.
          meaning: With a baby, always ring the doctor.
    how-long-had:
      speakerRole: staff
      target: Hoe lang heeft u dit al?
      english: How long have you had this?
      responses:
        - target: Sinds gisteren.
          meaning: Since yesterday.
        - target: Al een week.
          meaning: For a week.
    diarrhoea:
      target: Ik heb diarree.
      english: I have diarrhoea.
      responses:
        - target: Drink veel, en neem deze zakjes.
          meaning: Drink plenty, and take these sachets.
        - target: Zit er bloed bij?
          meaning: Is there any blood?
    feel-sick:
      target: Ik ben misselijk.
      english: I feel sick.
      responses:
        - target: Heeft u overgegeven?
          meaning: Have you vomited?
        - target: Neem kleine slokjes water.
          meaning: Take small sips of water.
    what-helps-heartburn:
      target: Wat helpt tegen brandend maagzuur?
      english: What helps with heartburn?
      responses:
        - target: Deze kauwtabletten.
          meaning: These chewable tablets.
        - target: Heeft u dat vaker?
          meaning: Do you get it often?
    suffering-hay-fever:
      target: Ik heb last van hooikoorts.
      english: I’m suffering from hay fever.
      responses:
        - target: Tabletten of oogdruppels?
          meaning: Tablets or eye drops?
        - target: Neem er één per dag.
          meaning: Take one a day.
    looking-blister-plasters:
      target: Ik zoek blarenpleisters.
      english: I’m looking for blister plasters.
      responses:
        - target: Voor de hiel of de teen?
          meaning: For the heel or the toe?
        - target: Die hangen achter u.
          meaning: They’re hanging behind you.
    been-bitten-itches:
      target: Ik ben gestoken en het jeukt.
      english: I’ve been bitten and it itches.
      responses:
        - target: Smeer deze zalf erop.
          meaning: Put this ointment on it.
        - target: Mag ik het even zien?
          meaning: May I have a look?
    tick:
      target: Ik ben door een teek gebeten.
      english: I’ve been bitten by a tick.
      responses:
        - target: Haal hem er met dit pincet uit.
          meaning: Remove it with these tweezers.
        - target: Hoe lang zit hij er al?
          meaning: How long has it been there?
    skin-sunburnt:
      target: Ik ben verbrand door de zon.
      english: I’m sunburnt.
      responses:
        - target: Goed koelen en uit de zon blijven.
          meaning: Cool it well and stay out of the sun.
        - target: Heeft u blaren?
          meaning: Do you have blisters?
    twisted-ankle:
      target: Ik heb mijn enkel verzwikt.
      english: I’ve twisted my ankle.
      responses:
        - target: Kunt u erop staan?
          meaning: Can you stand on it?
        - target: Ik geef u een verband.
          meaning: I’ll give you a bandage.
    toothache:
      target: Ik heb kiespijn.
      english: I have toothache.
      responses:
        - target: Bel vandaag nog een tandarts.
          meaning: Ring a dentist today.
        - target: Is uw wang dik?
          meaning: Is your cheek swollen?
    hurts-when-urinate:
      target: Het doet pijn bij het plassen.
      english: It hurts when I urinate.
      responses:
        - target: Daarvoor moet u naar de huisarts.
          meaning: You need a GP for that.
        - target: Heeft u ook koorts?
          meaning: Do you have a fever too?
  Medicines:
    taking-other-medicines:
      speakerRole: staff
      target: Gebruikt u andere medicijnen?
      english: Are you taking other medicines?
      responses:
        - target: Ja, dit is de lijst.
          meaning: Yes, this is the list.
        - target: Nee, helemaal niets.
          meaning: No, nothing at all.
    allergic-anything:
      speakerRole: staff
      target: Bent u ergens allergisch voor?
      english: Are you allergic to anything?
      responses:
        - target: Ja, voor penicilline.
          meaning: Yes, to penicillin.
        - target: Niet dat ik weet.
          meaning: Not that I know of.
    without-prescription:
      target: Kan ik dit zonder recept krijgen?
      english: Can I get this without a prescription?
      responses:
        - target: Ja, dat is vrij te koop.
          meaning: Yes, it’s sold over the counter.
        - target: Nee, alleen via een arts.
          meaning: No, only through a doctor.
    accept-foreign-prescription:
      target: Accepteert u een buitenlands recept?
      english: Do you accept a foreign prescription?
      responses:
        - target: Laat maar eens zien.
          meaning: Let me see it.
        - target: U heeft een recept van hier nodig.
          meaning: You need a local prescription.
    run-out-medicine:
      target: Mijn medicijnen zijn op.
      english: I’ve run out of my medicine.
      responses:
        - target: Heeft u het doosje nog?
          meaning: Do you still have the box?
        - target: Ik overleg met de arts.
          meaning: I’ll consult the doctor.
    something-same-active:
      target: Heeft u iets met dezelfde werkzame stof?
      english: Do you have something with the same active ingredient?
      responses:
        - target: Ja, van een ander merk.
          meaning: Yes, from another brand.
        - target: Ik kan het voor morgen bestellen.
          meaning: I can order it for tomorrow.
    how-often-should:
      target: Hoe vaak moet ik dit innemen?
      english: How often should I take this?
      responses:
        - target: Drie keer per dag.
          meaning: Three times a day.
        - target: Ik zet het op het etiket.
          meaning: I’ll put it on the label.
    before-after-food:
      target: Moet ik het voor of na het eten innemen?
      english: Should I take it before or after food?
      responses:
        - target: Bij de maaltijd.
          meaning: With a meal.
        - target: Op een lege maag.
          meaning: On an empty stomach.
    make-drowsy:
      target: Word ik hier slaperig van?
      english: Will this make me drowsy?
      responses:
        - target: Ja, u mag er niet mee autorijden.
          meaning: Yes, you mustn’t drive while taking it.
        - target: Meestal niet.
          meaning: Not usually.
    drink-alcohol:
      target: Mag ik hier alcohol bij drinken?
      english: Can I drink alcohol with this?
      responses:
        - target: Nee, beslist niet.
          meaning: No, definitely not.
        - target: Dat kijk ik even na.
          meaning: I’ll just check that.
    pregnant-use:
      target: Ik ben zwanger, mag ik dit gebruiken?
      english: I’m pregnant. Can I use this?
      responses:
        - target: Hoeveel weken bent u zwanger?
          meaning: How many weeks pregnant are you?
        - target: Nee, ik geef u iets anders.
          meaning: No, I’ll give you something else.
    come-liquid-too:
      target: Is het er ook als drankje?
      english: Does it come as a liquid too?
      responses:
        - target: Ja, voor kinderen.
          meaning: Yes, for children.
        - target: Alleen als zetpil.
          meaning: Only as a suppository.
  Other needs:
    need-emergency-contraception:
      target: Ik heb de morning-afterpil nodig.
      english: I need the morning-after pill.
      responses:
        - target: Hoe lang is het geleden?
          meaning: How long ago was it?
        - target: Die kan zonder recept.
          meaning: That needs no prescription.
    where-tampons:
      target: Waar liggen de tampons?
      english: Where are the tampons?
      responses:
        - target: Bij het maandverband, links.
          meaning: With the sanitary towels, on the left.
        - target: Die heeft de drogist.
          meaning: The chemist’s shop has those.
    sell-contact-lens:
      target: Verkoopt u lenzenvloeistof?
      english: Do you sell contact lens solution?
      responses:
        - target: Voor zachte lenzen?
          meaning: For soft lenses?
        - target: Alleen grote flessen.
          meaning: Only large bottles.
    travel-sickness-pills:
      target: Heeft u pillen tegen reisziekte?
      english: Do you have travel sickness pills?
      responses:
        - target: Ja, neem ze voor vertrek.
          meaning: Yes, take them before setting off.
        - target: Is het voor een kind?
          meaning: Is it for a child?
    should-see-doctor:
      target: Moet ik hiermee naar de dokter?
      english: Should I see a doctor about this?
      responses:
        - target: Ja, vandaag nog.
          meaning: Yes, today.
        - target: Alleen als het erger wordt.
          meaning: Only if it gets worse.
  Paying:
    what-date-birth:
      speakerRole: staff
      target: Wat is uw geboortedatum?
      english: What’s your date of birth?
      responses:
        - target: Ik schrijf het op.
          meaning: I’ll write it down.
        - target: Het staat in mijn paspoort.
          meaning: It’s in my passport.
    insured:
      speakerRole: staff
      target: Bent u hier verzekerd?
      english: Are you insured here?
      responses:
        - target: Nee, ik betaal zelf.
          meaning: No, I’ll pay myself.
        - target: Ik heb een reisverzekering.
          meaning: I have travel insurance.
    receipt-insurer:
      target: Mag ik een bon voor de verzekering?
      english: May I have a receipt for my insurer?
      responses:
        - target: Ik print hem uit.
          meaning: I’ll print it out.
        - target: Met uw naam erop?
          meaning: With your name on it?
