<p>
  Five attractive squares in a row are not yet a palette. At the first application you will ask which is the
  background, which is for text and which goes on the button. A working palette answers those questions,
  giving each colour a job, a quantity and permitted neighbours.
</p>
<h2>Start from a source you know</h2>
<p>
  Take colours from something tied to the subject: a location, a material or the product. Be specific. “Arab
  colours” tends to end in gold and sand, yet the blue doors of Sidi Bou Said, the brick and white gypsum of
  Sana’a and the Qatt wall paintings of Asir are three different worlds. Photograph your source, sample it and
  then adjust, because a camera records the light of that hour along with the object.
</p>
<img
  src="desert-palette.jpg"
  alt="Dunes running from pale sand to navy beneath an orange sun"
  width="1200"
  height="900"
/>
<p>
  These dunes run from sand through orange and burgundy to navy. Each layer is darker than the one behind, so
  they stay distinct in greyscale. The hue also cools as it darkens, which is richer than adding black to a
  single colour.
</p>
<h2>Assign the jobs</h2>
<ul>
  <li><strong>Ground:</strong> a quiet colour that covers the largest area.</li>
  <li><strong>Ink:</strong> the text colour, furthest from the ground in lightness.</li>
  <li><strong>Primary:</strong> the colour that people should remember.</li>
  <li><strong>Support:</strong> for secondary surfaces, dividers and illustration.</li>
  <li><strong>Accent:</strong> for the one thing that must be seen now.</li>
</ul>
<p>
  Here the sky could be the ground, navy the ink, clay red the primary, sand the support and the sun the
  accent. Remove any colour without a job. Interfaces also need error, success and warning colours that cannot
  be confused with the brand.
</p>
<h2>Quantity changes character</h2>
<p>
  The same colours feel like daylight when the palest dominates, and like night when navy does. Draw your
  palette as a strip whose sections show how much each is used. The familiar 60, 30, 10 split is a reasonable
  start. What matters is that one colour leads and the accent stays rare.
</p>
<h2>Meaning and material</h2>
<p>
  Distrust charts that give each colour a fixed meaning. Green may suggest religion, a flag, a pharmacy or a
  football club, depending on country and context, so ask your audience. Remember too that screens show bright
  colours that four-colour printing cannot reach, and that uncoated paper dulls ink. Ask for a proof on the
  real material.
</p>
<p>
  Then record screen and print values for each colour, with one lighter and one darker step, so that the
  people who follow you need not invent their own.
</p>
<blockquote><p>Name a colour by its job and you will know when to use it.</p></blockquote>
<h2>Exercise</h2>
<ol>
  <li>Take three photographs of one nearby location and sample ten colours.</li>
  <li>Reduce them to five and give each a job.</li>
  <li>
    Design an invitation to an evening there twice, led first by the lightest colour and then by the darkest.
  </li>
  <li>Post both with their proportion strips, and say which is truer to the location.</li>
</ol>
