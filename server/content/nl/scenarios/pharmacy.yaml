note: >-
  Take a number if there is a machine, wait behind the line and say “Goedemiddag”. Doses in the replies are examples, so follow the label
  and the pharmacist.
countryNotes:
  - countryCodes: [NL]
    text: >-
      A “drogist” sells everyday remedies and an “apotheek” fills prescriptions. Out of hours, ask for the “dienstapotheek”.
  - countryCodes: [BE]
    text: >-
      Even paracetamol comes only from the pharmacy, marked by a green cross. Out of hours, ask for the “apotheek van wacht”.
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
      intent: ask_private_word
      target: Kan ik u even onder vier ogen spreken?
      english: Could I speak to you in private?
      responses:
        - target: Komt u maar mee.
          meaning: Come with me.
        - target: Zodra de kamer vrij is.
          meaning: As soon as the room is free.
    which-pharmacy-open:
      intent: ask_duty_pharmacy
      target: Welke apotheek is vannacht open?
      english: Which pharmacy is open tonight?
      responses:
        - target: Die bij het ziekenhuis.
          meaning: The one at the hospital.
        - target: Op de deur staat welke apotheek dienst heeft.
          meaning: The duty pharmacy is listed on the door.
    ask-medicine-by-name:
      intent: ask_medicine_by_name
      target: Heeft u {medicine}?
      english: Do you have {medicine}?
      slots: {medicine: medicine}
      responses:
        - target: Ik kijk even voor u.
          meaning: I’ll have a look for you.
        - target: Alleen op recept.
          meaning: Only on prescription.
        - target: Dat moet ik bestellen.
          meaning: I’d have to order that.
    ask-painkiller:
      intent: ask_painkiller
      target: Ik heb een pijnstiller nodig.
      english: I need a painkiller.
      responses:
        - target: Gebruikt u nog andere medicijnen?
          meaning: Are you taking any other medicines?
          answers:
            - target: Ja, {medicine}.
              english: Yes, {medicine}.
              slots: {medicine: regular_medicine}
            - target: Nee.
              english: No.
        - target: Waar heeft u pijn?
          meaning: Where’s the pain?
          answers:
            - target: '{part}.'
              english: '{part}.'
              slots: {part: body_part=back}
            - target: Hier.
              english: Here.
  Symptoms:
    something-headache:
      intent: ask_remedy_for_symptom
      target: Heeft u iets tegen {symptom}?
      english: Do you have something for {symptom}?
      slots: {symptom: ailment}
      responses:
        - target: Ja, u kunt dit proberen.
          meaning: Yes, you can try this.
        - target: Heeft u al iets ingenomen?
          meaning: Have you taken anything yet?
          answers:
            - target: Ja, {medicine}.
              english: Yes, {medicine}.
              slots: {medicine: taken_medicine}
            - target: Nog niet.
              english: Not yet.
    sore-throat:
      intent: report_sore_throat
      target: Ik heb keelpijn.
      english: I have a sore throat.
      responses:
        - target: Probeer deze zuigtabletten.
          meaning: Try these lozenges.
        - target: Kunt u goed slikken?
          meaning: Can you swallow properly?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nee, bijna niet.
              english: No, hardly at all.
    keep-coughing:
      target: Ik moet steeds hoesten.
      english: I keep coughing.
      responses:
        - target: Droog of met slijm?
          meaning: Is it dry or chesty?
          answers:
            - target: Droog.
              english: Dry.
            - target: Met slijm.
              english: Chesty.
        - target: Bent u ook benauwd?
          meaning: Are you short of breath too?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nee.
              english: No.
    nose-blocked:
      target: Mijn neus zit dicht.
      english: My nose is blocked.
      responses:
        - target: Deze neusspray helpt.
          meaning: This nasal spray helps.
        - target: Spoel met zout water.
          meaning: Rinse with salt water.
    child-fever:
      intent: report_child_fever
      target: Mijn kind heeft koorts.
      english: My child has a fever.
      responses:
        - target: Hoe oud is uw kind, en hoeveel weegt het?
          meaning: How old is your child, and how much do they weigh?
          answers:
            - target: Mijn kind is {age} jaar en weegt {weight}.
              english: My child is {age} and weighs {weight}.
              slots: {age: child_age=3, weight: body_weight}
            - target: Mijn kind is nog geen jaar en weegt {weight}.
              english: My child is under a year old and weighs {weight}.
              slots: {weight: baby_weight}
        - target: Bel bij een baby altijd de dokter.
          meaning: With a baby, always ring the doctor.
    how-long-had:
      speakerRole: staff
      target: Hoe lang heeft u dit al?
      english: How long have you had this?
      responses:
        - target: Sinds gisteren.
          meaning: Since yesterday.
        - target: Al {duration}.
          meaning: For {duration}.
          slots: {duration: duration}
    diarrhoea:
      intent: report_diarrhoea
      target: Ik heb diarree.
      english: I have diarrhoea.
      responses:
        - target: Drink veel, en neem deze zakjes.
          meaning: Drink plenty, and take these sachets.
        - target: Zit er bloed bij?
          meaning: Is there any blood?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nee.
              english: No.
    feel-sick:
      target: Ik ben misselijk.
      english: I feel sick.
      responses:
        - target: Heeft u overgegeven?
          meaning: Have you vomited?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nee.
              english: No.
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
          answers:
            - target: Ja, vaak.
              english: Yes, often.
            - target: Nee, dit is de eerste keer.
              english: No, this is the first time.
    suffering-hay-fever:
      target: Ik heb last van hooikoorts.
      english: I’m suffering from hay fever.
      responses:
        - target: Tabletten of oogdruppels?
          meaning: Tablets or eye drops?
          answers:
            - target: Tabletten, graag.
              english: Tablets, please.
            - target: Oogdruppels, graag.
              english: Eye drops, please.
        - target: Deze tabletten kunnen helpen.
          meaning: These tablets may help.
    hurts-when-urinate:
      intent: report_urine_burning
      target: Het doet pijn bij het plassen.
      english: It hurts when I urinate.
      responses:
        - target: Daarvoor moet u naar de huisarts.
          meaning: You need a GP for that.
        - target: Heeft u ook koorts?
          meaning: Do you have a fever too?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nee.
              english: No.
    report-cold:
      intent: report_cold
      target: Ik ben verkouden en ik hoest.
      english: I have a cold and a cough.
      responses:
        - target: Heeft u ook koorts?
          meaning: Do you have a fever too?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nee.
              english: No.
        - target: Dit kan de klachten verlichten.
          meaning: This may ease the symptoms.
  Your health:
    state-diabetes:
      intent: state_diabetes
      target: Ik heb diabetes.
      english: I have diabetes.
      responses:
        - target: Gebruikt u insuline?
          meaning: Do you use insulin?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nee.
              english: No.
        - target: Daar houd ik rekening mee.
          meaning: I’ll take that into account.
    report-mild-allergic-reaction:
      intent: report_mild_allergic_reaction
      target: Ik denk dat ik een allergische reactie heb.
      english: I think I’m having an allergic reaction.
      responses:
        - target: Bent u benauwd, of is uw keel of tong gezwollen?
          meaning: Are you short of breath, or is your throat or tongue swollen?
          answers:
            - target: Ja, bel een ambulance!
              english: Yes, call an ambulance!
            - target: Nee.
              english: No.
        - target: Laat er meteen een dokter naar kijken.
          meaning: Have a doctor look at it right away.
    report-daughter-fever:
      intent: report_daughter_fever
      target: Mijn dochter heeft koorts.
      english: My daughter has a fever.
      responses:
        - target: Hoe oud is ze?
          meaning: How old is she?
          answers:
            - target: Ze is {age} jaar.
              english: She’s {age}.
              slots: {age: child_age=5}
            - target: Nog geen jaar.
              english: Under a year old.
        - target: Hoe lang al?
          meaning: For how long?
          answers:
            - target: '{hours}.'
              english: '{hours}.'
              slots: {hours: hour_count}
            - target: '{duration}.'
              english: '{duration}.'
              slots: {duration: duration=two_days}
  Skin and injuries:
    looking-blister-plasters:
      intent: ask_blister_plasters
      target: Ik zoek blarenpleisters.
      english: I’m looking for blister plasters.
      responses:
        - target: Voor de hiel of de teen?
          meaning: For the heel or the toe?
          answers:
            - target: Voor de hiel.
              english: For the heel.
            - target: Voor de teen.
              english: For the toe.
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
          answers:
            - target: Ja, natuurlijk.
              english: Yes, of course.
            - target: Liever niet.
              english: I’d rather you didn’t.
    report-swollen-bite:
      intent: report_swollen_bite
      target: Ik ben door een insect gestoken en de plek is opgezwollen.
      english: I’ve been bitten by an insect and it’s swollen.
      responses:
        - target: Bent u kortademig of duizelig?
          meaning: Are you short of breath or dizzy?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nee.
              english: No.
        - target: Laat er vandaag een dokter naar kijken.
          meaning: Have a doctor look at it today.
    tick:
      target: Ik ben door een teek gebeten.
      english: I’ve been bitten by a tick.
      responses:
        - target: Haal hem er met dit pincet uit.
          meaning: Remove it with these tweezers.
        - target: Hoe lang zit hij er al?
          meaning: How long has it been there?
          answers:
            - target: Sinds gisteren.
              english: Since yesterday.
            - target: '{hours}.'
              english: '{hours}.'
              slots: {hours: hour_count}
            - target: Dat weet ik niet.
              english: I don’t know.
    skin-sunburnt:
      intent: report_sunburn
      target: Ik ben verbrand door de zon.
      english: I’m sunburnt.
      responses:
        - target: Goed koelen en uit de zon blijven.
          meaning: Cool it well and stay out of the sun.
        - target: Heeft u blaren?
          meaning: Do you have blisters?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nee.
              english: No.
    twisted-ankle:
      target: Ik heb mijn enkel verzwikt.
      english: I’ve twisted my ankle.
      responses:
        - target: Kunt u erop staan?
          meaning: Can you stand on it?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nee.
              english: No.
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
          answers:
            - target: Ja.
              english: Yes.
            - target: Nee.
              english: No.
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
        - target: Ja, {medicine}.
          meaning: Yes, {medicine}.
          slots: {medicine: regular_medicine}
    allergic-anything:
      speakerRole: staff
      target: Bent u ergens allergisch voor?
      english: Are you allergic to anything?
      responses:
        - target: Ja, voor {medicine}.
          meaning: Yes, to {medicine}.
          slots: {medicine: medicine_allergen}
        - target: Niet dat ik weet.
          meaning: Not that I know of.
    without-prescription:
      intent: ask_prescription_needed
      target: Kan ik dit zonder recept krijgen?
      english: Can I get this without a prescription?
      responses:
        - target: Ja, dat is vrij te koop.
          meaning: Yes, it’s sold over the counter.
        - target: Nee, alleen via een arts.
          meaning: No, only through a doctor.
    accept-foreign-prescription:
      intent: present_prescription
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
          answers:
            - target: Ja, alstublieft.
              english: Yes, here you are.
            - target: Nee, niet bij me.
              english: No, not with me.
        - target: Ik overleg met de arts.
          meaning: I’ll consult the doctor.
    something-same-active:
      intent: ask_equivalent_medicine
      target: Heeft u iets met dezelfde werkzame stof?
      english: Do you have something with the same active ingredient?
      responses:
        - target: Ja, van een ander merk.
          meaning: Yes, from another brand.
        - target: Ik kan het voor morgen bestellen.
          meaning: I can order it for tomorrow.
    come-liquid-too:
      target: Is het er ook als drankje?
      english: Does it come as a liquid too?
      responses:
        - target: Ja, voor kinderen.
          meaning: Yes, for children.
        - target: Alleen als zetpil.
          meaning: Only as a suppository.
    report-medicine-run-out:
      intent: report_medicine_run_out
      target: Ik heb geen {medicine} meer.
      english: I’ve run out of {medicine}.
      slots: {medicine: regular_medicine}
      responses:
        - target: Heeft u een recept of de verpakking?
          meaning: Do you have a prescription or the packaging?
          answers:
            - target: Ja, alstublieft.
              english: Yes, here you are.
            - target: Nee, niet bij me.
              english: No, not with me.
        - target: Daarvoor moet u eerst naar een arts.
          meaning: You need to see a doctor for that first.
  Taking it:
    ask-dose:
      intent: ask_dose
      target: Hoeveel moet ik nemen, en hoe vaak?
      english: How much do I take, and how often?
      responses:
        - target: Ik schrijf de dosering voor u op.
          meaning: I’ll write down the dose for you.
        - target: Volg wat er op het etiket staat.
          meaning: Follow the instructions on the label.
    how-often-should:
      answerInput: dose
      target: Hoe vaak moet ik dit innemen?
      english: How often should I take this?
      responses:
        - target: Drie keer per dag.
          meaning: Three times a day.
        - target: Ik zet het op het etiket.
          meaning: I’ll put it on the label.
    before-after-food:
      intent: ask_take_with_food
      target: Moet ik het voor of na het eten innemen?
      english: Should I take it before or after food?
      responses:
        - target: Bij de maaltijd.
          meaning: With a meal.
        - target: Op een lege maag.
          meaning: On an empty stomach.
    make-drowsy:
      intent: ask_drowsiness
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
      intent: ask_safe_in_pregnancy
      target: Ik ben zwanger, mag ik dit gebruiken?
      english: I’m pregnant. Can I use this?
      responses:
        - target: Hoeveel weken bent u zwanger?
          meaning: How many weeks pregnant are you?
          answers:
            - target: '{weeks}.'
              english: '{weeks}.'
              slots: {weeks: week_count}
            - target: Dat weet ik niet.
              english: I don’t know.
        - target: Nee, ik geef u iets anders.
          meaning: No, I’ll give you something else.
    ask-safe-breastfeeding:
      intent: ask_safe_breastfeeding
      target: Mag ik dit gebruiken als ik borstvoeding geef?
      english: Can I take this while breastfeeding?
      responses:
        - target: Dat zoek ik eerst voor u op.
          meaning: I’ll look that up for you first.
        - target: Nee, ik geef u iets anders.
          meaning: No, I’ll give you something else.
    ask-child-suitable:
      intent: ask_child_suitable
      target: Is dit geschikt voor een kind van {age} jaar?
      english: Is this suitable for a child aged {age}?
      slots: {age: child_age}
      responses:
        - target: Hoeveel weegt uw kind?
          meaning: How much does your child weigh?
          answers:
            - target: '{weight}.'
              english: '{weight}.'
              slots: {weight: body_weight}
            - target: Dat weet ik niet.
              english: I don’t know.
        - target: Nee, niet voor die leeftijd.
          meaning: No, not for that age.
    ask-drug-interaction:
      intent: ask_drug_interaction
      target: Mag ik dit samen met {medicine} gebruiken?
      english: Can I take this with {medicine}?
      slots: {medicine: regular_medicine=warfarin}
      responses:
        - target: Dat controleer ik eerst.
          meaning: I’ll check that first.
        - target: Nee, dat gaat niet samen.
          meaning: No, you mustn’t take them together.
  Other needs:
    need-emergency-contraception:
      intent: ask_morning_after_pill
      target: Ik heb de morning-afterpil nodig.
      english: I need the morning-after pill.
      responses:
        - target: Hoe lang is het geleden?
          meaning: How long ago was it?
          answers:
            - target: '{hours} geleden.'
              english: '{hours} ago.'
              slots: {hours: hour_count}
            - target: '{duration} geleden.'
              english: '{duration} ago.'
              slots: {duration: recent_duration}
        - target: Die kan zonder recept.
          meaning: That needs no prescription.
    where-tampons:
      target: Waar liggen de tampons?
      english: Where are the tampons?
      responses:
        - target: Bij het maandverband, links.
          meaning: With the sanitary towels, on the left.
        - countryCodes: [NL]
          target: Die heeft de drogist.
          meaning: The chemist’s shop has those.
        - target: Ik pak ze voor u.
          meaning: I’ll get them for you.
    sell-contact-lens:
      target: Verkoopt u lenzenvloeistof?
      english: Do you sell contact lens solution?
      responses:
        - target: Voor zachte lenzen?
          meaning: For soft lenses?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nee, voor harde.
              english: No, for hard ones.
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
          answers:
            - target: Ja.
              english: Yes.
            - target: Nee, voor een volwassene.
              english: No, for an adult.
    should-see-doctor:
      target: Moet ik hiermee naar de dokter?
      english: Should I see a doctor about this?
      responses:
        - target: Ja, vandaag nog.
          meaning: Yes, today.
        - target: Alleen als het erger wordt.
          meaning: Only if it gets worse.
    ask-toiletry:
      intent: ask_toiletry
      target: Ik zoek {item}.
      english: I’m looking for {item}.
      slots: {item: toiletry}
      responses:
        - target: Ik loop even met u mee.
          meaning: I’ll show you.
        - target: Dat verkopen we niet.
          meaning: We don’t sell that.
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
          answers:
            - target: Ja, graag.
              english: Yes, please.
            - target: Nee, dank u.
              english: No, thank you.
