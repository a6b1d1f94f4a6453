note: >-
  Medicines, even painkillers, usually come from an Apotheke and are kept behind the counter. Wait at a discreet distance, greet the
  pharmacist and describe your symptoms. Out of hours, a notice on the door usually names the nearest pharmacy on duty.
countryNotes:
  - countryCodes: [DE]
    text: >-
      A German Drogerie sells mainly toiletries. The pharmacy on duty is listed under “Notdienst”.
  - countryCodes: [AT]
    text: >-
      Look for “Bereitschaftsdienst” or “Nachtdienst” on the door. An Austrian Drogerie sells mainly toiletries.
  - countryCodes: [CH]
    text: >-
      A Swiss Drogerie also sells many non-prescription medicines. The pharmacy on duty is the “Notfallapotheke”.
sections:
  At the counter:
    help:
      speakerRole: staff
      target: Wie kann ich Ihnen helfen?
      english: How can I help you?
      responses:
        - target: Ich brauche etwas gegen Schmerzen.
          meaning: I need something for pain.
        - target: Ich möchte ein Rezept einlösen.
          meaning: I’d like to have a prescription filled.
    who:
      speakerRole: staff
      target: Ist das für Sie selbst?
      english: Is it for you?
      responses:
        - target: Ja, für mich.
          meaning: Yes, for me.
        - target: Nein, für mein Kind.
          meaning: No, for my child.
    since:
      speakerRole: staff
      target: Seit wann haben Sie die Beschwerden?
      english: How long have you had the symptoms?
      responses:
        - target: Seit gestern.
          meaning: Since yesterday.
        - target: '{duration}.'
          meaning: '{duration}.'
          slots: {duration: since_duration=a_week}
    other:
      speakerRole: staff
      target: Nehmen Sie noch andere Medikamente?
      english: Are you taking any other medicines?
      responses:
        - target: Ja, hier ist die Liste.
          meaning: Yes, here’s the list.
        - target: Nein, gar keine.
          meaning: No, none at all.
    private:
      intent: ask_private_word
      target: Können wir das diskret besprechen?
      english: Can we discuss this privately?
      responses:
        - target: Kommen Sie mit nach hinten.
          meaning: Come through to the back.
        - target: Gehen wir ein Stück zur Seite.
          meaning: Let’s step to one side.
    ask-medicine-by-name:
      intent: ask_medicine_by_name
      target: Haben Sie {medicine}?
      english: Do you have {medicine}?
      slots: {medicine: medicine}
      responses:
        - target: Ja, einen Moment, bitte.
          meaning: Yes, one moment, please.
        - target: Dafür brauchen Sie ein Rezept.
          meaning: You need a prescription for that.
        - target: Das müsste ich bestellen.
          meaning: I’d have to order that.
    headache:
      intent: ask_remedy_for_symptom
      target: Haben Sie etwas gegen {symptom}?
      english: Do you have something for {symptom}?
      slots: {symptom: symptom_to_treat}
      responses:
        - target: Seit wann haben Sie das?
          meaning: How long have you had it?
          answers:
            - target: '{duration}.'
              english: '{duration}.'
              slots: {duration: since_duration}
            - target: Seit heute.
              english: Since today.
        - target: Damit sollten Sie lieber zum Arzt.
          meaning: You’d better see a doctor about that.
        - target: Ja, ich zeige Ihnen, was wir haben.
          meaning: Yes, I’ll show you what we have.
    ask-painkiller:
      intent: ask_painkiller
      target: Ich brauche ein Schmerzmittel.
      english: I need a painkiller.
      responses:
        - target: Ibuprofen oder Paracetamol?
          meaning: Ibuprofen or paracetamol?
          answers:
            - target: Ibuprofen, bitte.
              english: Ibuprofen, please.
            - target: Paracetamol, bitte.
              english: Paracetamol, please.
            - target: Was empfehlen Sie?
              english: What do you recommend?
        - target: Wo haben Sie Schmerzen?
          meaning: Where is the pain?
          answers:
            - target: '{part} tut weh.'
              english: '{part} hurts.'
              slots: {part: body_part=head}
            - target: Genau hier.
              english: Right here.
    ask-toiletry:
      intent: ask_toiletry
      target: Ich suche {item}.
      english: I’m looking for {item}.
      slots: {item: toiletry}
      responses:
        - target: Dort drüben im Regal.
          meaning: On the shelf over there.
        - target: Das führen wir leider nicht.
          meaning: We don’t stock that, I’m afraid.
    state-diabetes:
      intent: state_diabetes
      isWidgetEligible: false
      target: Ich habe Diabetes.
      english: I have diabetes.
      responses:
        - target: Spritzen Sie Insulin?
          meaning: Do you inject insulin?
          answers:
            - target: Ja, ich spritze Insulin.
              english: Yes, I inject insulin.
            - target: Nein, ich nehme Tabletten.
              english: No, I take tablets.
            - target: Nein, ich nehme keine Medikamente.
              english: No, I don’t take any medicine.
        - target: Dann schaue ich, ob das für Sie geeignet ist.
          meaning: Then I’ll check whether this is suitable for you.
  Colds and stomach:
    report-cold:
      intent: report_cold
      target: Ich habe Schnupfen und Husten.
      english: I have a cold and a cough.
      responses:
        - target: Haben Sie auch Fieber?
          meaning: Do you have a temperature too?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nein.
              english: No.
        - target: Ich gebe Ihnen etwas zur Linderung.
          meaning: I’ll give you something to ease it.
    cold:
      target: Ich bin stark erkältet.
      english: I have a bad cold.
      responses:
        - target: Haben Sie auch Fieber?
          meaning: Do you have a temperature too?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nein.
              english: No.
        - target: Was stört Sie am meisten?
          meaning: What’s bothering you most?
          answers:
            - target: Der Husten.
              english: The cough.
            - target: Die verstopfte Nase.
              english: The blocked nose.
            - target: Die Halsschmerzen.
              english: The sore throat.
    cough:
      target: Ich brauche etwas gegen Husten.
      english: I need something for a cough.
      responses:
        - target: Trocken oder mit Schleim?
          meaning: Dry or chesty?
          answers:
            - target: Trocken.
              english: Dry.
            - target: Mit Schleim.
              english: Chesty.
        - target: Lieber Saft oder Tabletten?
          meaning: Would you prefer syrup or tablets?
          answers:
            - target: Saft, bitte.
              english: Syrup, please.
            - target: Tabletten, bitte.
              english: Tablets, please.
    throat:
      intent: report_sore_throat
      target: Mir tut der Hals weh.
      english: I have a sore throat.
      responses:
        - target: Diese Tabletten sind zum Lutschen.
          meaning: These are lozenges to suck.
        - target: Können Sie normal schlucken?
          meaning: Can you swallow normally?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nein, nur sehr schwer.
              english: No, only with great difficulty.
    nose:
      target: Ein Nasenspray, bitte.
      english: A nasal spray, please.
      responses:
        - target: Gern, beachten Sie bitte den Beipackzettel.
          meaning: Certainly; please follow the leaflet.
        - target: Für Erwachsene?
          meaning: For adults?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nein, für mein Kind. Es ist {age}.
              english: No, for my child, who is {age}.
              slots: {age: child_age}
    fever:
      intent: report_child_fever
      target: Mein Kind hat Fieber.
      english: My child has a temperature.
      responses:
        - target: Wie alt und wie schwer ist es?
          meaning: How old is your child, and what weight?
          answers:
            - target: Es ist {age} und wiegt {weight}.
              english: My child is {age} and weighs {weight}.
              slots: {age: child_age, weight: body_weight}
            - target: Es ist noch kein Jahr alt und wiegt {weight}.
              english: My child is under a year old and weighs {weight}.
              slots: {weight: baby_weight}
        - target: Mit einem Baby bitte gleich zum Arzt.
          meaning: With a baby, please see a doctor at once.
    hay-fever:
      target: Ich habe Heuschnupfen.
      english: I have hay fever.
      responses:
        - target: Eher die Augen oder die Nase?
          meaning: More your eyes or your nose?
          answers:
            - target: Die Augen.
              english: My eyes.
            - target: Die Nase.
              english: My nose.
            - target: Beides.
              english: Both.
        - target: Diese Tabletten helfen dagegen.
          meaning: These tablets help with it.
    diarrhoea:
      intent: report_diarrhoea
      target: Ich habe Durchfall.
      english: I have diarrhoea.
      responses:
        - target: Trinken Sie viel, am besten mit diesem Pulver.
          meaning: Drink plenty, ideally with this powder.
        - target: Bei Blut oder Fieber bitte zum Arzt.
          meaning: See a doctor if there’s blood or fever.
    nausea:
      target: Mir wird beim Fahren übel.
      english: I get travel-sick.
      responses:
        - target: Dagegen helfen diese Reisetabletten.
          meaning: These travel tablets help with that.
        - target: Fahren Sie selbst? Das macht müde.
          meaning: Are you driving? This makes you drowsy.
    heartburn:
      target: Was hilft gegen Sodbrennen?
      english: What helps with heartburn?
      responses:
        - target: Probieren Sie dieses Gel.
          meaning: Try this gel.
        - target: Haben Sie auch Schmerzen in der Brust?
          meaning: Do you have chest pain too?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nein.
              english: No.
    report-daughter-fever:
      intent: report_daughter_fever
      target: Meine Tochter hat Fieber.
      english: My daughter has a fever.
      responses:
        - target: Wie alt und wie schwer ist sie?
          meaning: How old is she, and what does she weigh?
          answers:
            - target: Sie ist {age} und wiegt {weight}.
              english: She’s {age} and weighs {weight}.
              slots: {age: child_age, weight: body_weight}
            - target: Sie ist noch kein Jahr alt und wiegt {weight}.
              english: She’s under a year old and weighs {weight}.
              slots: {weight: baby_weight}
        - target: Mit einem Baby bitte gleich zum Arzt.
          meaning: With a baby, please see a doctor at once.
  Skin and pain:
    blisters:
      intent: ask_blister_plasters
      target: Haben Sie Blasenpflaster?
      english: Do you have blister plasters?
      responses:
        - target: Für die Ferse oder die Zehen?
          meaning: For the heel or the toes?
          answers:
            - target: Für die Ferse.
              english: For the heel.
            - target: Für die Zehen.
              english: For the toes.
        - target: Hinter Ihnen im Regal.
          meaning: On the shelf behind you.
    sunburn:
      intent: report_sunburn
      target: Ich habe einen Sonnenbrand.
      english: I’ve got sunburn.
      responses:
        - target: Dieses Gel kühlt.
          meaning: This gel is cooling.
        - target: Haben sich Blasen gebildet?
          meaning: Has it blistered?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nein.
              english: No.
    tick:
      target: Mich hat eine Zecke gebissen.
      english: I’ve been bitten by a tick.
      responses:
        - target: Steckt sie noch in der Haut?
          meaning: Is it still in the skin?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nein, ich habe sie entfernt.
              english: No, I’ve removed it.
        - target: Bei Rötung oder Fieber bitte zum Arzt.
          meaning: See a doctor if there’s redness or fever.
    sting:
      intent: report_swollen_bite
      target: Der Stich juckt und ist geschwollen.
      english: The bite itches and is swollen.
      responses:
        - target: Kühlen und diese Salbe auftragen.
          meaning: Cool it and apply this ointment.
        - target: Bekommen Sie gut Luft?
          meaning: Are you breathing all right?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nein, ich bekomme schlecht Luft.
              english: No, I’m finding it hard to breathe.
    ankle:
      target: Ich bin mit dem Fuß umgeknickt.
      english: I’ve twisted my ankle.
      responses:
        - target: Können Sie noch auftreten?
          meaning: Can you still put weight on it?
          answers:
            - target: Ja, aber es tut weh.
              english: Yes, but it hurts.
            - target: Nein, gar nicht.
              english: No, not at all.
        - target: Das sollte geröntgt werden.
          meaning: That should be X-rayed.
    tooth:
      target: Ich habe starke Zahnschmerzen.
      english: I have bad toothache.
      responses:
        - target: Das hilft, bis Sie beim Zahnarzt sind.
          meaning: This will help until you see a dentist.
        - target: Ich gebe Ihnen die Nummer des Notdienstes.
          meaning: I’ll give you the out-of-hours service’s number.
    bladder:
      target: Ich glaube, ich habe eine Blasenentzündung.
      english: I think I have cystitis.
      responses:
        - target: Haben Sie Fieber oder Rückenschmerzen?
          meaning: Do you have a fever or back pain?
          answers:
            - target: Ja, Fieber.
              english: Yes, a fever.
            - target: Ja, Rückenschmerzen.
              english: Yes, back pain.
            - target: Nein.
              english: No.
        - target: Für ein Antibiotikum brauchen Sie ein Rezept.
          meaning: You need a prescription for an antibiotic.
    report-urine-burning:
      intent: report_urine_burning
      target: Es brennt beim Wasserlassen.
      english: It burns when I pee.
      responses:
        - target: Haben Sie Fieber oder Blut im Urin?
          meaning: Do you have a fever or blood in your urine?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nein.
              english: No.
        - target: Das sollte sich ein Arzt ansehen.
          meaning: A doctor should look at that.
    report-jellyfish-sting:
      intent: report_jellyfish_sting
      target: Ich habe mich an einer Qualle verbrannt.
      english: I’ve been stung by a jellyfish.
      responses:
        - target: Zeigen Sie mir bitte die Stelle.
          meaning: Please show me the spot.
        - target: Bekommen Sie schlecht Luft?
          meaning: Are you having trouble breathing?
          answers:
            - target: Ja, ich bekomme schlecht Luft.
              english: Yes, I’m having trouble breathing.
            - target: Nein, es brennt nur.
              english: No, it just stings.
    report-mild-allergic-reaction:
      intent: report_mild_allergic_reaction
      target: Ich glaube, ich habe eine allergische Reaktion.
      english: I think I’m having an allergic reaction.
      responses:
        - target: Haben Sie Atemnot oder eine Schwellung im Mund oder Hals?
          meaning: Are you short of breath, or is there any swelling in your mouth or throat?
          answers:
            - target: Ja. Bitte rufen Sie einen Krankenwagen.
              english: Yes. Please call an ambulance.
            - target: Nein, es ist nur die Haut.
              english: No, it’s only my skin.
        - target: Wenn Sie schlecht Luft bekommen, rufen Sie sofort den Notruf an.
          meaning: If you have trouble breathing, call the emergency number at once.
  Prescriptions:
    prescription:
      intent: ask_prescription_needed
      target: Bekomme ich das ohne Rezept?
      english: Can I get this without a prescription?
      responses:
        - target: Ja, das ist rezeptfrei.
          meaning: Yes, it’s over the counter.
        - target: Nein, das muss ein Arzt verschreiben.
          meaning: No, a doctor has to prescribe it.
    foreign:
      intent: present_prescription
      target: Nehmen Sie ein Rezept aus dem Ausland an?
      english: Do you accept a foreign prescription?
      responses:
        - target: Aus welchem Land ist es?
          meaning: Which country is it from?
          answers:
            - target: '{country}.'
              english: '{country}.'
              slots: {country: from_country}
            - target: Das steht hier oben.
              english: It says here at the top.
        - target: Dieses leider nicht.
          meaning: Not this one, I’m afraid.
    equivalent:
      intent: ask_equivalent_medicine
      target: Haben Sie etwas mit demselben Wirkstoff?
      english: Do you have something with the same active ingredient?
      responses:
        - target: Ja, es heißt hier nur anders.
          meaning: Yes, it just has a different name here.
        - target: Ich kann es bis morgen bestellen.
          meaning: I can order it for tomorrow.
    run-out:
      target: Mir sind meine Tabletten ausgegangen.
      english: I’ve run out of my tablets.
      responses:
        - target: Haben Sie die Packung dabei?
          meaning: Do you have the packet with you?
          answers:
            - target: Ja, hier bitte.
              english: Yes, here you are.
            - target: Nein, leider nicht.
              english: No, I’m afraid not.
        - target: Dafür müssen Sie erst zum Arzt.
          meaning: You’ll have to see a doctor first.
    report-medicine-run-out:
      intent: report_medicine_run_out
      target: Ich brauche {medicine}. Mein Vorrat ist aufgebraucht.
      english: I need {medicine}. I’ve run out.
      slots: {medicine: medicine=insulin}
      responses:
        - target: Haben Sie ein Rezept oder die Packung dabei?
          meaning: Do you have a prescription or the packet with you?
          answers:
            - target: Ja, hier bitte.
              english: Yes, here you are.
            - target: Nein, leider nicht.
              english: No, I’m afraid not.
        - target: Ich sage Ihnen, welcher Arzt Dienst hat.
          meaning: I’ll tell you which doctor is on duty.
    morning-after:
      intent: ask_morning_after_pill
      target: Ich brauche die Pille danach.
      english: I need the morning-after pill.
      responses:
        - target: Wie viele Stunden ist es her?
          meaning: How many hours ago was it?
          answers:
            - target: Weniger als vierundzwanzig Stunden.
              english: Less than twenty-four hours.
            - target: Ein bis drei Tage.
              english: One to three days.
            - target: Mehr als drei Tage.
              english: More than three days.
        - target: Ich stelle Ihnen kurz ein paar Fragen.
          meaning: I’ll just ask you a few questions.
    penicillin:
      target: Ich bin allergisch gegen Penizillin.
      english: I’m allergic to penicillin.
      responses:
        - target: Hier ist keins drin.
          meaning: There’s none in this.
        - target: Dann nehmen Sie das nicht, ich rufe den Arzt an.
          meaning: Then don’t take this; I’ll ring the doctor.
  Taking it:
    ask-dose:
      intent: ask_dose
      target: Wie viel soll ich nehmen, und wie oft?
      english: How much do I take, and how often?
      responses:
        - target: Ich schreibe es Ihnen auf die Packung.
          meaning: I’ll write it on the packet for you.
        - target: Genau so, wie es auf dem Rezept steht.
          meaning: Exactly as it says on the prescription.
    dose:
      answerInput: dose
      target: Wie oft soll ich das einnehmen?
      english: How often should I take this?
      responses:
        - target: Morgens und abends je eine.
          meaning: One in the morning and one in the evening.
        - target: Ich schreibe es auf die Packung.
          meaning: I’ll write it on the packet.
    food:
      intent: ask_take_with_food
      target: Vor oder nach dem Essen?
      english: Before or after food?
      responses:
        - target: Danach, mit viel Wasser.
          meaning: After, with plenty of water.
        - target: Auf nüchternen Magen.
          meaning: On an empty stomach.
    drive:
      target: Darf ich damit Auto fahren?
      english: Can I drive while taking it?
      responses:
        - target: Ja, das macht nicht müde.
          meaning: Yes, it doesn’t cause drowsiness.
        - target: Nein, und trinken Sie auch keinen Alkohol.
          meaning: No, and don’t drink alcohol either.
    combine:
      target: Verträgt sich das mit meinen Medikamenten?
      english: Is this safe with my medicines?
      responses:
        - target: Was nehmen Sie genau?
          meaning: What exactly do you take?
          answers:
            - target: Ich nehme {medicine}.
              english: I take {medicine}.
              slots: {medicine: medicine_taken}
            - target: Hier ist die Liste.
              english: Here’s the list.
        - target: Nein, bitte nicht zusammen einnehmen.
          meaning: No, please don’t take them together.
    pregnant:
      intent: ask_safe_in_pregnancy
      target: Darf ich das in der Schwangerschaft nehmen?
      english: Can I take this while pregnant?
      responses:
        - target: In welcher Woche sind Sie?
          meaning: How many weeks are you?
          answers:
            - target: Ich bin {weeks}.
              english: I’m {weeks}.
              slots: {weeks: pregnancy_weeks}
            - target: Das weiß ich nicht.
              english: I don’t know.
        - target: Nein, fragen Sie bitte Ihre Ärztin.
          meaning: No, please ask your doctor.
    cool:
      target: Muss das kühl gelagert werden?
      english: Does this need to be kept cool?
      responses:
        - target: Ja, im Kühlschrank.
          meaning: Yes, in the fridge.
        - target: Nein, nur nicht in der Sonne.
          meaning: No, just not in the sun.
    known:
      speakerRole: staff
      target: Kennen Sie sich mit der Anwendung aus?
      english: Do you know how to use it?
      responses:
        - target: Ja, das nehme ich öfter.
          meaning: Yes, I often take it.
        - target: Nein, bitte erklären Sie es mir.
          meaning: No, please explain it to me.
    ask-drowsiness:
      intent: ask_drowsiness
      target: Macht das müde?
      english: Will it make me drowsy?
      responses:
        - target: Ja, fahren Sie danach nicht Auto.
          meaning: Yes; don’t drive afterwards.
        - target: Normalerweise nicht.
          meaning: Not usually.
    ask-drug-interaction:
      intent: ask_drug_interaction
      target: Ich nehme {medicine}. Darf ich das hier zusätzlich nehmen?
      english: I take {medicine}. Can I take this as well?
      slots: {medicine: medicine_taken=warfarin}
      responses:
        - target: Moment, ich prüfe die Wechselwirkungen.
          meaning: One moment, I’ll check for interactions.
        - target: Nein, bitte nicht zusammen nehmen.
          meaning: No, please don’t take them together.
        - target: Ja, das verträgt sich.
          meaning: Yes, they can be taken together.
    ask-safe-breastfeeding:
      intent: ask_safe_breastfeeding
      target: Darf ich das in der Stillzeit nehmen?
      english: Can I take this while breastfeeding?
      responses:
        - target: Ja, das geht in der Stillzeit.
          meaning: Yes, you can take it while breastfeeding.
        - target: Nein, ich suche Ihnen etwas anderes heraus.
          meaning: No, I’ll find you something else.
    ask-child-suitable:
      intent: ask_child_suitable
      target: Mein Kind ist {age}. Ist das für dieses Alter geeignet?
      english: My child is {age}. Is this suitable for that age?
      slots: {age: child_age}
      responses:
        - target: Wie viel wiegt das Kind?
          meaning: How much does the child weigh?
          answers:
            - target: '{weight}.'
              english: '{weight}.'
              slots: {weight: body_weight}
            - target: Das weiß ich nicht.
              english: I don’t know.
        - target: Nein, das ist nur für Erwachsene.
          meaning: No, this is only for adults.
  Paying and further help:
    generic:
      target: Gibt es ein günstigeres Mittel?
      english: Is there a cheaper medicine?
      responses:
        - target: Ja, von einem anderen Hersteller.
          meaning: Yes, from another manufacturer.
        - target: Nur eine kleinere Packung.
          meaning: Only a smaller packet.
    tampons:
      target: Führen Sie Tampons und Binden?
      english: Do you stock tampons and pads?
      responses:
        - target: Ja, dort unten.
          meaning: Yes, down there.
        - target: Die bekommen Sie in der Drogerie.
          meaning: You can get those at the drugstore.
    receipt:
      target: Ich brauche eine Quittung für die Versicherung.
      english: I need a receipt for my insurance.
      responses:
        - target: Soll Ihr Name darauf stehen?
          meaning: Should it have your name on it?
          answers:
            - target: Ja, bitte.
              english: Yes, please.
            - target: Nein, danke.
              english: No, thank you.
        - target: Ich stemple sie Ihnen ab.
          meaning: I’ll stamp it for you.
    doctor:
      target: Sollte ich damit zum Arzt gehen?
      english: Should I see a doctor about this?
      responses:
        - target: Ja, am besten noch heute.
          meaning: Yes, preferably today.
        - target: Wenn es in zwei Tagen nicht besser ist.
          meaning: If it’s no better in two days.
    practice:
      target: Gibt es hier eine Praxis, wo man Englisch spricht?
      english: Is there a surgery here where they speak English?
      responses:
        - target: Ja, gleich über uns.
          meaning: Yes, right above us.
        - target: Ich rufe für Sie an.
          meaning: I’ll phone for you.
    duty:
      intent: ask_duty_pharmacy
      target: Welche Apotheke hat heute Notdienst?
      english: Which pharmacy is on duty today?
      responses:
        - target: Wir, klingeln Sie einfach.
          meaning: We are; just ring the bell.
        - target: Das steht draußen an der Tür.
          meaning: It’s shown outside on the door.
