note: >-
  Look for the green cross, wait your turn and greet the pharmacist, who can advise on minor
  illnesses. Even paracetamol is sold only here, and antibiotics need a prescription. Out of
  hours, the door lists the nearest “farmacia de guardia”; sample replies are not medical
  advice, so ask for any dose in writing.
sections:
  Arriving:
    how-help:
      speakerRole: staff
      target: ¿En qué le puedo ayudar?
      english: How can I help you?
      responses:
        - target: No me encuentro bien.
          meaning: I don’t feel well.
        - target: Busco este medicamento.
          meaning: I’m looking for this medicine.
    which-duty-pharmacy:
      target: ¿Cuál es la farmacia de guardia?
      english: Which is the duty pharmacy?
      responses:
        - target: Hoy, la de la plaza.
          meaning: Today, the one in the square.
        - target: Nosotros; de noche, llame al timbre.
          meaning: We are; ring the bell at night.
    is-it-for-you:
      speakerRole: staff
      target: ¿Es para usted?
      english: Is it for you?
      responses:
        - target: Sí, para mí.
          meaning: Yes, for me.
        - target: No, para un niño.
          meaning: No, for a child.
    speak-private:
      target: ¿Podemos hablar en privado?
      english: Could we speak in private?
      responses:
        - target: Pase por aquí.
          meaning: Come through here.
        - target: Venga a este lado del mostrador.
          meaning: Come to this end of the counter.
  Symptoms:
    bad-headache:
      target: Me duele mucho la cabeza.
      english: I have a bad headache.
      responses:
        - target: ¿Ha tomado ya algo?
          meaning: Have you taken anything yet?
        - target: Si ha sido de repente, vaya a urgencias.
          meaning: If it came on suddenly, go to A&E.
    how-long-been:
      speakerRole: staff
      target: ¿Desde cuándo está así?
      english: How long have you been like this?
      responses:
        - target: Desde ayer.
          meaning: Since yesterday.
        - target: Desde hace una semana.
          meaning: For a week.
    temperature:
      speakerRole: staff
      target: ¿Tiene fiebre?
      english: Do you have a temperature?
      responses:
        - target: Sí, treinta y ocho.
          meaning: Yes, thirty-eight.
        - target: Creo que no.
          meaning: I don’t think so.
    sore-throat:
      target: Me duele la garganta.
      english: I have a sore throat.
      responses:
        - target: Pruebe estas pastillas para chupar.
          meaning: Try these lozenges.
        - target: ¿Le cuesta tragar?
          meaning: Is it hard to swallow?
    need-something-cough:
      target: Necesito algo para la tos.
      english: I need something for a cough.
      responses:
        - target: ¿Es seca o con flemas?
          meaning: Is it dry or chesty?
        - target: Le doy un jarabe.
          meaning: I’ll give you a syrup.
    blocked-nose:
      target: Tengo la nariz taponada.
      english: I have a blocked nose.
      responses:
        - target: Use este espray de agua de mar.
          meaning: Use this seawater spray.
        - target: ¿Es resfriado o alergia?
          meaning: Is it a cold or an allergy?
    diarrhoea-vomiting:
      target: Tengo diarrea y vómitos.
      english: I have diarrhoea and vomiting.
      responses:
        - target: Tome suero oral a sorbos.
          meaning: Take sips of rehydration solution.
        - target: Si hay sangre o fiebre, vaya al médico.
          meaning: If there’s blood or fever, see a doctor.
    heartburn:
      target: Tengo ardor de estómago.
      english: I have heartburn.
      responses:
        - target: Le doy un antiácido.
          meaning: I’ll give you an antacid.
        - target: ¿Le pasa a menudo?
          meaning: Does it happen often?
    what-constipation:
      target: ¿Qué tiene para el estreñimiento?
      english: What do you have for constipation?
      responses:
        - target: Estos sobres, con mucha agua.
          meaning: These sachets, with plenty of water.
        - target: ¿Cuántos días lleva?
          meaning: How many days has it been?
    got-sunburnt:
      target: Me he quemado con el sol.
      english: I’ve got sunburnt.
      responses:
        - target: Póngase este gel y evite el sol.
          meaning: Apply this gel and stay out of the sun.
        - target: ¿Tiene ampollas?
          meaning: Do you have blisters?
    something-bitten-swollen:
      target: Me ha picado algo y está hinchado.
      english: Something has bitten me and it’s swollen.
      responses:
        - target: Déjeme verlo.
          meaning: Let me see it.
        - target: Eso tiene que verlo un médico.
          meaning: A doctor needs to see that.
    blisters-feet:
      target: Tengo ampollas en los pies.
      english: I have blisters on my feet.
      responses:
        - target: Estos apósitos van muy bien.
          meaning: These dressings work very well.
        - target: ¿Están abiertas?
          meaning: Have they burst?
    hay-fever:
      target: Tengo alergia al polen.
      english: I have hay fever.
      responses:
        - target: Le doy un antihistamínico.
          meaning: I’ll give you an antihistamine.
        - target: ¿Le pican también los ojos?
          meaning: Are your eyes itchy too?
    stings-when-pass-water:
      target: Me escuece al orinar.
      english: It stings when I pass water.
      responses:
        - target: Necesita un análisis de orina.
          meaning: You need a urine test.
        - target: Vaya hoy al centro de salud.
          meaning: Go to the health centre today.
    twisted-ankle:
      target: Me he torcido el tobillo.
      english: I’ve twisted my ankle.
      responses:
        - target: Hielo, reposo y esta venda.
          meaning: Ice, rest and this bandage.
        - target: ¿Puede apoyar el pie?
          meaning: Can you put weight on it?
    toothache:
      target: Me duele una muela.
      english: I have toothache.
      responses:
        - target: Esto le calma el dolor hasta que vaya al dentista.
          meaning: This will ease the pain until you see a dentist.
        - target: ¿Tiene la cara hinchada?
          meaning: Is your face swollen?
    child-temperature:
      target: Mi hijo tiene fiebre.
      english: My son has a temperature.
      responses:
        - target: ¿Qué edad tiene y cuánto pesa?
          meaning: How old is he, and what does he weigh?
        - target: Si es un bebé, llévelo a urgencias.
          meaning: If he’s a baby, take him to A&E.
  Medicines:
    box-paracetamol:
      target: Una caja de paracetamol, por favor.
      english: A box of paracetamol, please.
      responses:
        - target: ¿En comprimidos o en sobres?
          meaning: Tablets or sachets?
        - target: ¿Le vale el genérico?
          meaning: Is the generic all right?
    need-prescription:
      target: ¿Hace falta receta?
      english: Do I need a prescription?
      responses:
        - target: Sí, sin receta no se lo puedo dar.
          meaning: Yes, I can’t supply it without one.
        - target: No, es de venta libre.
          meaning: No, it’s over the counter.
    prescription-country-valid:
      target: ¿Sirve esta receta de mi país?
      english: Is this prescription from my country valid?
      responses:
        - target: Sí, pero paga el precio completo.
          meaning: Yes, but you pay the full price.
        - target: No, necesita una de aquí.
          meaning: No, you need a Spanish one.
    run-out-medication:
      target: Se me ha acabado esta medicación.
      english: I’ve run out of this medication.
      responses:
        - target: Aquí tiene otro nombre, pero es igual.
          meaning: It has another name here, but it’s the same.
        - target: Se la pido para esta tarde.
          meaning: I’ll order it for this afternoon.
    taking-other-medicine:
      speakerRole: staff
      target: ¿Toma algún otro medicamento?
      english: Are you taking any other medicine?
      responses:
        - target: Sí, los de esta lista.
          meaning: Yes, the ones on this list.
        - target: No tomo nada.
          meaning: I’m not taking anything.
    allergic-medicine:
      speakerRole: staff
      target: ¿Tiene alergia a algún medicamento?
      english: Are you allergic to any medicine?
      responses:
        - target: A la penicilina.
          meaning: To penicillin.
        - target: Que yo sepa, no.
          meaning: Not as far as I know.
    pregnant-take:
      target: Estoy embarazada, ¿puedo tomarlo?
      english: I’m pregnant. Can I take it?
      responses:
        - target: Este sí puede tomarlo.
          meaning: You can take this one.
        - target: No lo tome sin consultar al médico.
          meaning: Don’t take it without asking a doctor.
    write-dose-box:
      target: ¿Me apunta la dosis en la caja?
      english: Could you write the dose on the box?
      responses:
        - target: Sí, y también cuántos días.
          meaning: Yes, and for how many days too.
        - target: Primero dígame cuánto pesa.
          meaning: First tell me your weight.
    should-taken-food:
      target: ¿Se toma con comida?
      english: Should it be taken with food?
      responses:
        - target: Sí, después de comer.
          meaning: Yes, after eating.
        - target: No, en ayunas.
          meaning: No, on an empty stomach.
    cause-drowsiness:
      target: ¿Da sueño?
      english: Does it cause drowsiness?
      responses:
        - target: Sí, no conduzca.
          meaning: Yes, don’t drive.
        - target: Normalmente no.
          meaning: Not usually.
    drink-alcohol:
      target: ¿Puedo beber alcohol con esto?
      english: Can I drink alcohol with this?
      responses:
        - target: No, nada de alcohol.
          meaning: No, no alcohol at all.
        - target: Mejor evítelo.
          meaning: Best avoid it.
    need-morning-after-pill:
      target: Necesito la píldora del día después.
      english: I need the morning-after pill.
      responses:
        - target: ¿Cuántas horas han pasado?
          meaning: How many hours has it been?
        - target: No necesita receta; le explico cómo tomarla.
          meaning: You need no prescription; I’ll explain how to take it.
    anything-travel-sickness:
      target: ¿Tiene algo para el mareo en los viajes?
      english: Do you have anything for travel sickness?
      responses:
        - target: ¿En pastillas o en chicles?
          meaning: Tablets or chewing gum?
        - target: ¿Va a conducir usted?
          meaning: Will you be driving?
  Supplies and next steps:
    factor-fifty-sun-cream:
      target: Crema solar de factor cincuenta.
      english: Factor fifty sun cream.
      responses:
        - target: ¿Para la cara o el cuerpo?
          meaning: For face or body?
        - target: Esta es resistente al agua.
          meaning: This one is water resistant.
    looking-plasters-antiseptic:
      target: Busco tiritas y un desinfectante.
      english: I’m looking for plasters and antiseptic.
      responses:
        - target: ¿Quiere también gasas?
          meaning: Do you want gauze too?
        - target: Este no escuece.
          meaning: This one doesn’t sting.
    tampons-pads:
      target: ¿Tienen tampones y compresas?
      english: Do you have tampons and pads?
      responses:
        - target: En ese estante.
          meaning: On that shelf.
        - target: ¿Qué tamaño necesita?
          meaning: What size do you need?
    box-condoms:
      target: Una caja de preservativos.
      english: A box of condoms.
      responses:
        - target: ¿De seis o de doce?
          meaning: Six or twelve?
        - target: También los hay sin látex.
          meaning: There are latex-free ones too.
    need-contact-lens-solution:
      target: Necesito líquido para lentillas.
      english: I need contact lens solution.
      responses:
        - target: ¿Son blandas?
          meaning: Are they soft lenses?
        - target: Lo tengo en tamaño de viaje.
          meaning: I have it in travel size.
    think-should-see-doctor:
      target: ¿Cree que debo ir al médico?
      english: Do you think I should see a doctor?
      responses:
        - target: Sí, hoy mismo.
          meaning: Yes, today.
        - target: Si mañana sigue igual, sí.
          meaning: Yes, if it’s no better tomorrow.
    receipt-insurance:
      target: ¿Me hace un recibo para el seguro?
      english: Could I have a receipt for my insurance?
      responses:
        - target: Dígame su nombre completo.
          meaning: Tell me your full name.
        - target: Con este tique le vale.
          meaning: This till receipt will do.
